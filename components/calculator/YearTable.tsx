import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Txt } from '@/components/ui/Txt';
import { useCardWidth } from '@/hooks/useColumnWidth';
import type { YearPoint } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { GUTTER } from '@/lib/theme/tokens';

const YEAR_COLUMN = 36;

function Rows({ points }: { points: YearPoint[] }) {
  const { t } = useWords();
  const width = (useCardWidth() - YEAR_COLUMN) / 2;
  return (
    <View role="list" style={styles.table}>
      <View aria-hidden style={styles.row}>
        <Txt kind="detail" ink="muted" maxFontSizeMultiplier={1.2} style={styles.year}>
          {t('calculator.year')}
        </Txt>
        <Txt kind="detail" ink="muted" style={styles.money}>
          {t('calculator.putIn')}
        </Txt>
        <Txt kind="detail" ink="muted" style={styles.money}>
          {t('calculator.withGrowth')}
        </Txt>
      </View>
      {points.map(({ year, paidYen, totalYen }) => (
        <View
          key={year}
          accessible
          role="listitem"
          testID="calc-table-row"
          aria-label={t('calculator.curveSummary', {
            count: year,
            total: formatYen(totalYen),
            paid: formatYen(paidYen),
          })}
          style={styles.row}
        >
          <Txt kind="label" maxFontSizeMultiplier={1.6} style={styles.year}>
            {year}
          </Txt>
          <Figure size={14} width={width} ink="muted" style={[styles.money, styles.light]}>
            {formatYen(paidYen)}
          </Figure>
          <Figure size={14} width={width} ink="text" style={styles.money}>
            {formatYen(totalYen)}
          </Figure>
        </View>
      ))}
    </View>
  );
}

export function YearTable({ points }: { points: YearPoint[] }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <ListRow
        testID="calc-table-open"
        title={t('calculator.table')}
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
      />
      {open && <Rows points={points} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  year: { width: YEAR_COLUMN },
  money: { flex: 1, textAlign: 'right' },
  light: { fontWeight: '400' },
});
