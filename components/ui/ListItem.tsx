import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { List, Switch } from 'react-native-paper';

import { GAP, ROW_INSETS, TYPOGRAPHY } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { Inert } from './Inert';
import { usePressProps, type PressProps } from './usePressProps';

type Props = PressProps &
  Pick<
    ViewProps,
    | 'testID'
    | 'style'
    | 'aria-checked'
    | 'aria-expanded'
    | 'accessibilityActions'
    | 'onAccessibilityAction'
  > & {
    title: string;
    description?: string | null;
    left?: ReactNode;
    /** A chevron, unless something else or null is given. */
    right?: ReactNode;
  };

export function ListItem({ left, right, style, onPress, role, tapMode, ...rest }: Props) {
  return (
    <List.Item
      {...rest}
      {...usePressProps({ onPress, role, tapMode })}
      left={() => left}
      right={() => (right === undefined ? <Icon name="chevron-right" /> : right)}
      titleNumberOfLines={0}
      descriptionNumberOfLines={0}
      titleMaxFontSizeMultiplier={2}
      descriptionMaxFontSizeMultiplier={2}
      style={[styles.item, style]}
      containerStyle={styles.row}
      contentStyle={styles.content}
      titleStyle={TYPOGRAPHY.titleSmall}
      descriptionStyle={TYPOGRAPHY.bodySmall}
    />
  );
}

type SwitchProps = Pick<Props, 'title' | 'description' | 'testID'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the switch, so that the target is thumb-sized. */
export function SwitchItem({ value, onValueChange, ...rest }: SwitchProps) {
  return (
    <ListItem
      {...rest}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      right={
        <Inert aria-hidden style={styles.picture}>
          <Switch value={value} />
        </Inert>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: {
    ...ROW_INSETS,
    paddingRight: ROW_INSETS.paddingHorizontal,
    minHeight: 52,
    justifyContent: 'center',
  },
  row: { alignItems: 'center', gap: GAP, marginVertical: 0 },
  content: { flexBasis: 0, gap: 2, paddingLeft: 0 },
  picture: { pointerEvents: 'none' },
});
