import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import type { CalculatorInput } from '@/hooks/useCalculatorInputs';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectSettings } from '@/lib/store/selectors';
import { changeSettings } from '@/lib/store/thunks/settings';

import { NumberField } from './NumberField';

const RATE_PRESETS = [0, 1, 3, 5, 7];
const YEAR_PRESETS = [5, 10, 20, 30, 50];

/** The rate and the years: a field each, and presets beside it, or under it where that is too tight. */
export function TermInputs({ rate, years }: { rate: CalculatorInput; years: CalculatorInput }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const defaultRate = useAppSelector((state) => selectSettings(state).calcDefaultRate);
  const { fontScale } = useWindowDimensions();
  const isRoomy = useColumnWidth() >= 340 && fontScale <= 1.15;
  const calcDefaultRate = rate.parsed.value;

  function field(
    input: CalculatorInput,
    options: number[],
    labelOf: (value: number) => string,
    extra?: ReactNode,
  ) {
    const presets = (
      <SegmentedControl
        name={input.name}
        label={t(`calculator.fields.${input.name}`)}
        options={options}
        selected={input.parsed.value}
        labelOf={labelOf}
        onSelect={input.setValue}
      />
    );
    return (
      <NumberField input={input} right={isRoomy && presets}>
        {!isRoomy && presets}
        {extra}
      </NumberField>
    );
  }

  return (
    <ListCard>
      {field(rate, RATE_PRESETS, (each) => `${each}%`)}
      {field(years, YEAR_PRESETS, String)}
      {calcDefaultRate !== undefined && calcDefaultRate !== defaultRate && (
        <Button
          testID="calc-rate-default"
          mode="text"
          label={t('calculator.useAsDefault', { rate: calcDefaultRate })}
          onPress={() => dispatch(changeSettings({ calcDefaultRate }, { kind: 'rateSaved' }))}
        />
      )}
    </ListCard>
  );
}
