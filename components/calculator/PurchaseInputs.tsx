import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useCardWidth } from '@/hooks/useColumnWidth';
import type { Projection } from '@/hooks/useProjection';
import { FREQUENCIES, planFor, pointAt } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { RADIUS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { NumberField } from './NumberField';

export function PurchaseInputs({
  projection: { inputs, choices, choose, rate, years },
}: {
  projection: Projection;
}) {
  const { t } = useWords();
  const { control, wash } = usePalette();
  const width = useCardWidth() / 2 - 10;
  const amount = inputs.amount.read.value;
  return (
    <Card>
      <NumberField input={inputs.amount}>
        <View role="radiogroup" aria-label={t('calculator.howOften')} style={styles.grid}>
          {FREQUENCIES.map((frequency) => {
            const chosen = frequency === choices.frequency;
            const total =
              amount && years && rate !== undefined
                ? pointAt(planFor(amount, frequency, rate), years).totalYen
                : null;
            return (
              <Tap
                key={frequency}
                role="radio"
                aria-checked={chosen}
                testID={`calc-${frequency}`}
                onPress={() => choose({ frequency })}
                style={[styles.tile, { backgroundColor: chosen ? control : wash }]}
              >
                <Txt kind="detail" ink={chosen ? 'onControl' : 'muted'} centred>
                  {t(`calculator.${frequency}`)}
                </Txt>
                <Figure size={15} width={width} ink={chosen ? 'onControl' : 'text'}>
                  {total ? formatYen(total) : '—'}
                </Figure>
              </Tap>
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
