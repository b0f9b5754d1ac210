import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCardWidth } from '@/hooks/useColumnWidth';
import type { Projection } from '@/hooks/useProjection';
import { FREQUENCIES, createPlan, pointAt } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { NumberField } from './NumberField';

export function PurchaseInputs({
  projection: { inputs, choices, choose, rate, years },
}: {
  projection: Projection;
}) {
  const { t } = useTranslation();
  const { control, subtle } = usePalette();
  const width = useCardWidth() / 2 - 10;
  const amount = inputs.amount.read.value;
  return (
    <Card>
      <NumberField input={inputs.amount}>
        <View role="radiogroup" aria-label={t('calculator.howOften')} style={styles.grid}>
          {FREQUENCIES.map((frequency) => {
            const selected = frequency === choices.frequency;
            const total =
              amount && years && rate !== undefined
                ? pointAt(createPlan(amount, frequency, rate), years).totalYen
                : null;
            return (
              <Touchable
                key={frequency}
                role="radio"
                aria-checked={selected}
                testID={`calc-${frequency}`}
                onPress={() => choose({ frequency })}
                style={[styles.tile, { backgroundColor: selected ? control : subtle }]}
              >
                <Text variant="bodySmall" color={selected ? 'onControl' : 'muted'} centered>
                  {t(`calculator.${frequency}`)}
                </Text>
                <AmountText size={15} width={width} color={selected ? 'onControl' : 'text'}>
                  {total ? formatYen(total) : '—'}
                </AmountText>
              </Touchable>
            );
          })}
        </View>
      </NumberField>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 6 },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 50,
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
});
