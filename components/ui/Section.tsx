import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  link?: { label: string; testID?: string; onPress: () => void };
  children: ReactNode;
};

export function Section({ title, link, children }: Props) {
  return (
    <View style={layout.stack}>
      <View style={layout.ends}>
        <Text role="heading" aria-level={2} variant="titleMedium">
          {title}
        </Text>
        {link && (
          <Touchable testID={link.testID} onPress={link.onPress} style={styles.link}>
            <Text variant="labelLarge" color="accent">
              {link.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -8, alignItems: 'flex-end' } });
