import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { paperThemeFor } from '@/lib/theme/paperTheme';
import { GAP, GUTTER, RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = ViewProps & { padded?: boolean };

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
export function RowsCard({ children }: { children: ReactNode }) {
  const theme = paperThemeFor(usePalette());
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={Object(row).key}>
          {index > 0 && <Divider bold theme={theme} />}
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
