import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppSelector, useAppDispatch } from '@/hooks/store';
import type { CalculatorInput } from '@/hooks/useCalculatorInputs';
import { DEFAULT_YEARS, YEARS_RULE } from '@/lib/domain/growth';
import { parseNumber } from '@/lib/domain/parseNumber';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectSettings } from '@/lib/store/selectors';
import { changeSettings } from '@/lib/store/thunks/settings';

import { NumberField } from './NumberField';

const RATE_PRESETS = [0, 1, 3, 5, 7];
const YEAR_PRESETS = [5, 10, 20, 30, 50];

export function TermInputs({ rate, years }: { rate: CalculatorInput; years: CalculatorInput }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const defaultRate = useAppSelector((state) => selectSettings(state).calcDefaultRate);
  const calcDefaultRate = rate.read.value;
  const typedYears = parseNumber(years.text, YEARS_RULE).value;
  const step = (by: number) => years.choose(typedYears ? typedYears + by : DEFAULT_YEARS);

  return (
    <ListCard>
      <NumberField
        input={rate}
        right={
          calcDefaultRate !== undefined &&
          calcDefaultRate !== defaultRate && (
            <Chip
              testID="calc-rate-default"
              label={t('calculator.useAsDefault')}
              onPress={() => dispatch(changeSettings({ calcDefaultRate }, { kind: 'rateSaved' }))}
              style={styles.beside}
            />
          )
        }
      >
        <SegmentedControl
          name="rate"
          label={t('calculator.fields.rate')}
          options={RATE_PRESETS}
          selected={rate.read.value}
          labelOf={(each) => `${each}%`}
          onSelect={rate.choose}
        />
      </NumberField>
      <NumberField
        input={years}
        right={
          <>
            <IconButton
              testID="years-less"
              tapMode="every"
              icon="minus"
              label={t('calculator.yearLess')}
              disabled={typedYears === YEARS_RULE.min}
              onPress={() => step(-1)}
            />
            <IconButton
              testID="years-more"
              tapMode="every"
              icon="plus"
              label={t('calculator.yearMore')}
              disabled={typedYears === YEARS_RULE.max}
              onPress={() => step(1)}
            />
          </>
        }
      >
        <SegmentedControl
          name="years"
          label={t('calculator.fields.years')}
          options={YEAR_PRESETS}
          selected={years.read.value}
          labelOf={String}
          onSelect={years.choose}
        />
      </NumberField>
    </ListCard>
  );
}

const styles = StyleSheet.create({ beside: { maxWidth: '65%', marginTop: -4 } });
