import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { Text } from '@/components/ui/Text';
import { useCardWidth } from '@/hooks/useColumnWidth';
import type { YearPoint } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { GUTTER } from '@/lib/theme/tokens';

const YEAR_COLUMN = 36;

function Rows({ points }: { points: YearPoint[] }) {
  const { t } = useTranslation();
  const width = (useCardWidth() - YEAR_COLUMN) / 2;
  return (
    <View role="list" style={styles.table}>
      <View aria-hidden style={styles.row}>
        <Text variant="bodySmall" color="muted" maxFontSizeMultiplier={1.2} style={styles.year}>
          {t('calculator.year')}
        </Text>
        <Text variant="bodySmall" color="muted" style={styles.money}>
          {t('calculator.withoutGrowth')}
        </Text>
        <Text variant="bodySmall" color="muted" style={styles.money}>
          {t('calculator.withGrowth')}
        </Text>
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
          <Text variant="labelLarge" maxFontSizeMultiplier={1.6} style={styles.year}>
            {year}
          </Text>
          <AmountText size={14} width={width} color="muted" style={[styles.money, styles.light]}>
            {formatYen(paidYen)}
          </AmountText>
          <AmountText size={14} width={width} color="text" style={styles.money}>
            {formatYen(totalYen)}
          </AmountText>
        </View>
      ))}
    </View>
  );
}

export function YearTable({ points }: { points: YearPoint[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <ListItem
        testID="calc-table-open"
        title={t('calculator.table')}
        aria-expanded={open}
        right={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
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
