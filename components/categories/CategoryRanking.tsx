import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import type { CategoryShare } from '@/lib/domain/breakdown';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ROW_INSETS } from '@/lib/theme/tokens';

type Props = { shares: CategoryShare[]; list: string; onOpen: (categoryId: string) => void };

export function CategoryRanking({ shares, list, onOpen }: Props) {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  return (
    <ListCard>
      {shares.map(({ categoryId, yen, count, percent }, rank) => {
        const { name, icon, color } = getCategoryDisplay(categoryId);
        return (
          <Touchable
            key={rank}
            testID={`${list}-${categoryId}`}
            onPress={() => onOpen(categoryId)}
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
                <Text
                  variant="bodySmall"
                  color="muted"
                  testID={`${list}-percent`}
                >{`${percent}%`}</Text>
              </View>
            </View>
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: ROW_INSETS, body: { flex: 1, gap: 5 } });
