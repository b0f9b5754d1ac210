import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

import { TARGET_RULE } from '@/lib/domain/goals';
import { AMOUNT_RULE, DEFAULT_YEARS, RATE_RULE, YEARS_RULE } from '@/lib/domain/growth';
import { monthlyRate, type DailyRate } from '@/lib/domain/pace';
import { parseNumber, type ParsedNumber } from '@/lib/domain/parseNumber';
import { selectPace, selectSettings } from '@/lib/store/selectors';

import { useAppSelector } from './store';

const TYPING_PAUSE_MS = 80;

export const INPUT_RULES = {
  amount: AMOUNT_RULE,
  rate: RATE_RULE,
  years: YEARS_RULE,
  target: TARGET_RULE,
  monthly: AMOUNT_RULE,
};

export type InputName = keyof typeof INPUT_RULES;
type Texts = Partial<Record<InputName, string>>;

export type CalculatorInput = {
  name: InputName;
  text: string;
  /** What results are computed from. It trails `text` by a pause in typing. */
  parsed: ParsedNumber;
  onChangeText: (text: string) => void;
  setValue: (value: number) => void;
};

export function useCalculatorInputs(): Record<InputName, CalculatorInput> {
  const defaultRate = useAppSelector((state) => selectSettings(state).calcDefaultRate);
  const [typed, setTyped] = useState<Texts>({});
  const [settled, setSettled] = useState<Texts>({});
  const [settleSoon] = useState(() => debounce(setSettled, TYPING_PAUSE_MS));

  useEffect(() => {
    settleSoon(typed);
    return settleSoon.cancel;
  }, [settleSoon, typed]);

  // The examples make a worked case, so the screen never opens as a blank form.
  const input = (name: InputName, example: string): CalculatorInput => ({
    name,
    text: typed[name] ?? example,
    parsed: parseNumber(settled[name] ?? example, INPUT_RULES[name]),
    onChangeText: (text) => setTyped((old) => ({ ...old, [name]: text })),
    setValue: (value) => {
      for (const set of [setTyped, setSettled]) set((old) => ({ ...old, [name]: String(value) }));
    },
  });

  return {
    amount: input('amount', '500'),
    rate: input(
      'rate',
      Number.isInteger(defaultRate) ? defaultRate.toFixed(1) : String(defaultRate),
    ),
    years: input('years', String(DEFAULT_YEARS)),
    target: input('target', '1,000,000'),
    monthly: input('monthly', ''),
  };
}

/** The typed monthly amount or, while that field is empty, the user's own pace. */
export function useSavingRate({ parsed }: CalculatorInput): DailyRate | null {
  const { rate } = useAppSelector(selectPace);
  if (parsed.error === 'empty') return rate;
  return parsed.value ? monthlyRate(parsed.value) : null;
}
