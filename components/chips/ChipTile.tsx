import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Icon, IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { formatYen } from '@/lib/domain/money';
import { RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = TouchableProps & {
  amountYen: number;
  categoryId: string;
  label: string;
  pinned?: boolean;
};

const SPACE = 8;

/** An amount and what it is for, half a row wide. */
export function ChipTile({ amountYen, categoryId, label, pinned, ...rest }: Props) {
  const { card, line } = usePalette();
  const { icon, color } = useCategoryDisplay()(categoryId);
  const width = Math.floor((useColumnWidth() - SPACE) / 2);
  const discSize = width < 160 ? 22 : 32;

  return (
    <Touchable {...rest} style={[styles.tile, { width, backgroundColor: card, borderColor: line }]}>
      <IconAvatar name={icon} color={color} size={discSize} />
      <View style={layout.fill}>
        <AmountText size={16} width={width - discSize - 36} color="text">
          {formatYen(amountYen)}
        </AmountText>
        <Text variant="bodySmall" color="muted" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
      {pinned && (
        <View style={styles.pin}>
          <Icon name="pin" size={12} />
        </View>
      )}
    </Touchable>
  );
}

export const ChipGrid = ({ children }: { children: ReactNode }) => (
  <View style={styles.grid}>{children}</View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 7,
    borderRadius: RADIUS,
    borderWidth: 1,
    userSelect: 'none',
  },
  pin: { position: 'absolute', top: 8, right: 10 },
});
