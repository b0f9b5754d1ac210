import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/store';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import type { Month } from '@/lib/domain/days';
import { monthsToOffer } from '@/lib/domain/listing';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectToday } from '@/lib/store/selectors';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { selected: Month | null; onSelect: (month: Month | null) => void };

const selectMonthChoices = createSelector([selectLedger, selectToday], (ledger, today) => [
  null,
  ...monthsToOffer(ledger, today),
]);

const LARGEST_TEXT = 1.5;

type OptionProps = { month: Month | null; isSelected: boolean; width: number } & Pick<
  Props,
  'onSelect'
>;

function MonthOption({ month, isSelected, width, onSelect }: OptionProps) {
  const { t } = useTranslation();
  const { control } = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      testID={`month-${month ?? 'all'}`}
      onPress={() => onSelect(month)}
      style={[styles.month, { width }, isSelected && { backgroundColor: control }]}
    >
      <Text
        variant="labelLarge"
        color={isSelected ? 'onControl' : 'muted'}
        maxFontSizeMultiplier={LARGEST_TEXT}
      >
        {month ? formatDate(t, month, 'monthYearShort') : t('history.allMonths')}
      </Text>
    </Touchable>
  );
}

/** Months are drawn as the strip nears them. Loading a second list library for it would slow History. */
export function MonthCapsule({ selected, onSelect }: Props) {
  const strip = useRef<ScrollView>(null);
  const width = 96 * Math.min(Math.max(useWindowDimensions().fontScale, 1), LARGEST_TEXT);
  const inView = Math.ceil(useColumnWidth() / width);
  const months = useAppSelector(selectMonthChoices, shallowEqual);
  const first = Math.max(months.indexOf(selected) - 1, 0);
  const [reached, setReached] = useState(0);
  useEffect(() => strip.current?.scrollTo({ x: first * width }), [first, width]);

  return (
    <Card style={styles.capsule}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setReached(Math.max(reached, Math.ceil(nativeEvent.contentOffset.x / width) + inView))
        }
        contentContainerStyle={{ width: months.length * width }}
      >
        {months.slice(0, Math.max(first, reached) + inView + 1).map((month) => (
          <MonthOption
            key={month}
            month={month}
            isSelected={month === selected}
            width={width}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  capsule: { padding: 2, borderRadius: MIN_TOUCH_SIZE / 2 + 3 },
  month: { alignItems: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
});
