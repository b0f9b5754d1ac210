import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { paperThemeFor } from '@/lib/theme/paperTheme';
import { GAP, ROW_INSETS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './Icon';
import { Inert } from './Inert';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

type Props = Omit<TapProps, 'children'> & {
  title: string;
  detail?: string | null;
  detailLines?: number;
  leading?: ReactNode;
  /** A chevron, unless something else or null is given. */
  trailing?: ReactNode;
};

export function ListRow({ title, detail, detailLines, leading, trailing, style, ...rest }: Props) {
  return (
    <Tap {...rest} style={[styles.row, style]}>
      {leading}
      <View style={styles.words}>
        <Txt kind="strong">{title}</Txt>
        {detail ? (
          <Txt kind="detail" ink="muted" numberOfLines={detailLines}>
            {detail}
          </Txt>
        ) : null}
      </View>
      {trailing === undefined ? <Icon name="chevron-right" /> : trailing}
    </Tap>
  );
}

type SwitchProps = {
  title: string;
  detail?: string;
  on: boolean;
  testID: string;
  onChange: (on: boolean) => void;
};

/** The whole row is the switch, so that the target is thumb-sized. */
export function SwitchRow({ on, onChange, ...rest }: SwitchProps) {
  const theme = paperThemeFor(usePalette());
  return (
    <ListRow
      {...rest}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <Inert aria-hidden style={styles.picture}>
          <Switch value={on} theme={theme} />
        </Inert>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_INSETS, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
});
