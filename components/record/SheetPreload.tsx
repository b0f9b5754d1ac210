import { Suspense, use, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { BottomSheet } from '@/components/ui/BottomSheet';

import { RecordForm } from './RecordForm';

const forever = new Promise<null>(() => undefined);
const nothing = () => undefined;

function Unfinished() {
  return use(forever);
}

/** Two libraries load more code when they mount. */
function Mounted({ onMounted }: { onMounted: () => void }) {
  useEffect(onMounted, [onMounted]);
  return (
    <Animated.View style={styles.unseen}>
      <ScrollView />
    </Animated.View>
  );
}

/**
 * Renders the Record sheet once, unseen, so that its code is loaded by the first tap.
 * The render never finishes, so none of the sheet's effects run.
 */
export function SheetPreload() {
  const [done, setDone] = useState(false);
  if (done) return null;
  return (
    <Suspense fallback={<Mounted onMounted={() => setDone(true)} />}>
      <BottomSheet label="" onClose={nothing}>
        {null}
      </BottomSheet>
      <RecordForm params={{}} onTypedText={nothing} onDone={nothing} />
      <Unfinished />
    </Suspense>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
