import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

type Props = {
  title: string;
  link?: { label: string; testID?: string; onPress: () => void };
  children: ReactNode;
};

export function Section({ title, link, children }: Props) {
  return (
    <View style={layout.stack}>
      <View style={layout.ends}>
        <Txt role="heading" aria-level={2} kind="heading">
          {title}
        </Txt>
        {link && (
          <Tap testID={link.testID} onPress={link.onPress} style={styles.link}>
            <Txt kind="label" ink="accent">
              {link.label}
            </Txt>
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -8, alignItems: 'flex-end' } });
