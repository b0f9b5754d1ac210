import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openCategory } from '@/hooks/navigation';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { formatShare, type CategoryShare } from '@/lib/domain/breakdown';
import type { Month } from '@/lib/domain/days';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ROW_INSETS } from '@/lib/theme/tokens';

type Props = {
  shares: CategoryShare[];
  list: string;
  /** The month that a row's page opens on. */
  month?: Month;
  /** Each row's colour, where it has to match a chart. */
  colors?: string[];
  /** A line under each row. */
  describe?: (share: CategoryShare) => string;
};

export function CategoryRanking({ shares, list, month, colors, describe }: Props) {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();

  return (
    <ListCard>
      {shares.map((share, rank) => {
        const { categoryId, yen, count, percent } = share;
        const { name, icon, color: ownColor } = getCategoryDisplay(categoryId);
        const color = colors?.[rank] ?? ownColor;
        return (
          <Touchable
            key={rank}
            testID={`${list}-${categoryId}`}
            onPress={() => openCategory(categoryId, month)}
            style={[layout.row, styles.row]}
          >
            <IconAvatar name={icon} color={color} />
            <View style={styles.body}>
              <View style={layout.ends}>
                <Text variant="titleSmall" style={layout.shrink}>
                  {name}
                </Text>
                <Text variant="titleSmall" style={layout.digits}>
                  {formatYen(yen)}
                </Text>
              </View>
              <ProgressBar percent={percent} color={color} />
              <View style={layout.ends}>
                <Text variant="bodySmall" color="muted">
                  {t('common.skips', { count })}
                </Text>
                <Text variant="bodySmall" color="muted" testID={`${list}-percent`}>
                  {formatShare(percent)}
                </Text>
              </View>
              {describe && (
                <Text variant="bodySmall" color="muted" testID={`${list}-change`}>
                  {describe(share)}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: ROW_INSETS, body: { flex: 1, gap: 5 } });
