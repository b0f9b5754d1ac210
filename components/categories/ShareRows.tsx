import { StyleSheet, View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useCategoryLooks } from '@/hooks/useCategoryLooks';
import type { CategoryShare } from '@/lib/domain/insight';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { ROW_INSETS } from '@/lib/theme/tokens';

type Props = { shares: CategoryShare[]; list: string; onOpen: (categoryId: string) => void };

export function ShareRows({ shares, list, onOpen }: Props) {
  const { t } = useWords();
  const lookOf = useCategoryLooks();
  return (
    <RowsCard>
      {shares.map(({ categoryId, yen, count, percent }, rank) => {
        const { name, icon, color } = lookOf(categoryId);
        return (
          <Tap
            key={rank}
            testID={`${list}-${categoryId}`}
            onPress={() => onOpen(categoryId)}
            style={[layout.row, styles.row]}
          >
            <IconDisc name={icon} color={color} />
            <View style={styles.body}>
              <View style={layout.ends}>
                <Txt kind="strong" style={layout.shrink}>
                  {name}
                </Txt>
                <Txt kind="strong" style={layout.digits}>
                  {formatYen(yen)}
                </Txt>
              </View>
              <ProgressTrack percent={percent} color={color} />
              <View style={layout.ends}>
                <Txt kind="detail" ink="muted">
                  {t('common.skips', { count })}
                </Txt>
                <Txt kind="detail" ink="muted" testID={`${list}-percent`}>{`${percent}%`}</Txt>
              </View>
            </View>
          </Tap>
        );
      })}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ row: ROW_INSETS, body: { flex: 1, gap: 5 } });
