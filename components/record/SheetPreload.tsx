import { Suspense, use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { BottomSheet } from '@/components/ui/BottomSheet';

import { RecordForm } from './RecordForm';

const forever = new Promise<null>(() => undefined);
const nothing = () => undefined;

function Unfinished() {
  return use(forever);
}

/** Reanimated loads more code when one of its views first mounts. */
function Mounted({ onMounted }: { onMounted: () => void }) {
  useEffect(onMounted, [onMounted]);
  return <Animated.View style={styles.unseen} />;
}

/**
 * Renders the Record sheet once, unseen, so that its code has run by the first tap.
 * The render never finishes, so none of the sheet's effects run.
 */
export function SheetPreload({ onDone }: { onDone: () => void }) {
  return (
    <Suspense fallback={<Mounted onMounted={onDone} />}>
      <BottomSheet label="" onClose={nothing}>
        {null}
      </BottomSheet>
      <RecordForm params={{}} onDirtyChange={nothing} onDone={nothing} />
      <Unfinished />
    </Suspense>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
