import { useState } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/store';
import { useDateText } from '@/hooks/useDateText';
import { dayOf, shiftDay, type Day, type WallTime } from '@/lib/domain/days';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { DayPicker } from '@/lib/platform/DayPicker';
import { selectToday } from '@/lib/store/selectors';

import { QuietLabel } from './QuietLabel';

export type DayChoiceProps = {
  /** Null while the user has not touched the date. */
  selectedDay: Day | null;
  isDayRefused: boolean;
  storedAt?: WallTime;
  onChange: (changes: { day?: Day | null; isDayRefused: boolean }) => void;
};

const EARLIEST_OFFERED = '2000-01-01' as Day;

/** The record's day: the calendar, and Yesterday, which a second tap takes back. */
export function DayChoice({ selectedDay, isDayRefused, storedAt, onChange }: DayChoiceProps) {
  const { t } = useTranslation();
  const dates = useDateText();
  const today = useAppSelector(selectToday);
  const yesterday = shiftDay(today, -1);
  const dayFor = (choice: Day | null) => choice ?? (storedAt ? dayOf(storedAt) : today);
  const day = dayFor(selectedDay);
  const isYesterday = day === yesterday && !isDayRefused;
  const [choiceBefore, setChoiceBefore] = useState<Day | null>(null);
  const label = isDayRefused
    ? t('record.checkDay')
    : day === today
      ? t('common.today')
      : dates.short(day);

  function toggleYesterday() {
    if (!isYesterday) setChoiceBefore(selectedDay);
    const back = dayFor(choiceBefore) === yesterday ? today : choiceBefore;
    onChange({ day: isYesterday ? back : yesterday, isDayRefused: false });
  }

  return (
    <>
      <DayPicker
        testID="record-date"
        label={t('record.date', { day: label })}
        doneLabel={t('common.done')}
        day={isDayRefused ? null : day}
        range={{ from: EARLIEST_OFFERED, to: today }}
        onPick={(picked) =>
          onChange(picked ? { day: picked, isDayRefused: false } : { isDayRefused: true })
        }
      >
        <QuietLabel
          icon="calendar-blank-outline"
          label={label}
          selected={!isYesterday}
          danger={isDayRefused}
        />
      </DayPicker>
      <Touchable
        testID="record-yesterday"
        role="checkbox"
        aria-checked={isYesterday}
        onPress={toggleYesterday}
      >
        <QuietLabel label={t('common.yesterday')} selected={isYesterday} />
      </Touchable>
    </>
  );
}
