import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTap } from '@/components/ui/IconTap';
import { Pills } from '@/components/ui/Pills';
import type { CalculatorInput } from '@/hooks/useCalculatorInputs';
import { useSelect, useSend } from '@/hooks/useStore';
import { DEFAULT_YEARS, YEARS_RULE } from '@/lib/domain/growth';
import { readNumber } from '@/lib/domain/typedNumbers';
import { useWords } from '@/lib/i18n/useWords';
import { selectSettings } from '@/lib/store/selectors';
import { changeSettings } from '@/lib/store/thunks/settings';

import { NumberField } from './NumberField';

const RATE_PRESETS = [0, 1, 3, 5, 7];
const YEAR_PRESETS = [5, 10, 20, 30, 50];

export function TermInputs({ rate, years }: { rate: CalculatorInput; years: CalculatorInput }) {
  const { t } = useWords();
  const send = useSend();
  const defaultRate = useSelect((state) => selectSettings(state).calcDefaultRate);
  const calcDefaultRate = rate.read.value;
  const typedYears = readNumber(years.text, YEARS_RULE).value;
  const step = (by: number) => years.choose(typedYears ? typedYears + by : DEFAULT_YEARS);

  return (
    <RowsCard>
      <NumberField
        input={rate}
        trailing={
          calcDefaultRate !== undefined &&
          calcDefaultRate !== defaultRate && (
            <Chip
              testID="calc-rate-default"
              label={t('calculator.useAsDefault')}
              onPress={() => send(changeSettings({ calcDefaultRate }, { kind: 'rateSaved' }))}
              style={styles.beside}
            />
          )
        }
      >
        <Pills
          name="rate"
          label={t('calculator.fields.rate')}
          options={RATE_PRESETS}
          chosen={rate.read.value}
          labelOf={(each) => `${each}%`}
          onChoose={rate.choose}
        />
      </NumberField>
      <NumberField
        input={years}
        trailing={
          <>
            <IconTap
              testID="years-less"
              icon="minus"
              label={t('calculator.yearLess')}
              disabled={typedYears === YEARS_RULE.min}
              onPress={() => step(-1)}
            />
            <IconTap
              testID="years-more"
              icon="plus"
              label={t('calculator.yearMore')}
              disabled={typedYears === YEARS_RULE.max}
              onPress={() => step(1)}
            />
          </>
        }
      >
        <Pills
          name="years"
          label={t('calculator.fields.years')}
          options={YEAR_PRESETS}
          chosen={years.read.value}
          labelOf={String}
          onChoose={years.choose}
        />
      </NumberField>
    </RowsCard>
  );
}

const styles = StyleSheet.create({ beside: { maxWidth: '65%', marginTop: -4 } });
