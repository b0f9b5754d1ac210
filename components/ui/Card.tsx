import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { GAP, GUTTER, RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = ViewProps & { padded?: boolean };

/** Paper's card is a pressable surface that measures its children. This is only the outline. */
export function Card({ padded, style, ...rest }: Props) {
  const { card, line } = usePalette();
  return (
    <View
      {...rest}
      style={[
        styles.card,
        padded && styles.padded,
        { backgroundColor: card, borderColor: line },
        style,
      ]}
    />
  );
}

/** A card with a line between each child. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={Object(row).key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: GUTTER, gap: GAP },
});
