import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Link = { label: string; testID: string; onPress: () => void };

type Props = { title: string; links?: (Link | false | undefined)[]; children: ReactNode };

export function Section({ title, links = [], children }: Props) {
  return (
    <View style={layout.stack}>
      <View style={layout.ends}>
        <Text role="heading" aria-level={2} variant="titleMedium">
          {title}
        </Text>
        <View style={layout.row}>
          {links.map((link) => link && <TextLink key={link.testID} {...link} />)}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A link that sits in a heading's line without making it taller. */
export function TextLink({ label, ...rest }: Link) {
  return (
    <Touchable {...rest} style={styles.link}>
      <Text variant="labelLarge" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -8, alignItems: 'flex-end' } });
