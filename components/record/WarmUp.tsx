import { startTransition, Suspense, use, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Sheet } from '@/components/ui/Sheet';

import { RecordForm } from './RecordForm';

const forever = new Promise<null>(() => undefined);
const nothing = () => undefined;

function Unfinished() {
  return use(forever);
}

function Rehearsal({ onDone }: { onDone: () => void }) {
  useEffect(onDone, [onDone]);
  return (
    <Suspense
      fallback={
        <Animated.View style={styles.unseen}>
          <ScrollView />
        </Animated.View>
      }
    >
      <Sheet label="" onClose={nothing}>
        {null}
      </Sheet>
      <RecordForm params={{}} onTypedText={nothing} onDone={nothing} />
      <Unfinished />
    </Suspense>
  );
}

/**
 * Renders the Record sheet once just after launch, so that its code is loaded by the first tap.
 * The render never finishes, so none of its effects run. The fallback, mounted for a moment,
 * covers the two libraries that load more when they mount.
 */
export function WarmUp() {
  const [rehearsing, setRehearsing] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setRehearsing(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return rehearsing ? <Rehearsal onDone={() => setRehearsing(false)} /> : null;
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
