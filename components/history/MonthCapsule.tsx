import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/store';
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

export function MonthCapsule({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const { control } = usePalette();
  const list = useRef<FlatList<Month | null>>(null);
  const width = 96 * Math.min(Math.max(useWindowDimensions().fontScale, 1), LARGEST_TEXT);
  const months = useAppSelector(selectMonthChoices, shallowEqual);
  const offset = Math.max(months.indexOf(selected) - 1, 0) * width;
  const revealed = useRef(0);
  useEffect(() => {
    if (offset !== revealed.current) list.current?.scrollToOffset({ offset });
    revealed.current = offset;
  }, [offset]);

  return (
    <Card style={styles.capsule}>
      <FlatList
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={months}
        extraData={selected}
        initialNumToRender={5}
        windowSize={3}
        keyExtractor={(month) => month ?? 'all'}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        renderItem={({ item: month }) => (
          <Touchable
            role="radio"
            aria-checked={month === selected}
            testID={`month-${month ?? 'all'}`}
            onPress={() => onSelect(month)}
            style={[styles.month, { width }, month === selected && { backgroundColor: control }]}
          >
            <Text
              variant="labelLarge"
              color={month === selected ? 'onControl' : 'muted'}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {month ? formatDate(t, month, 'monthYearShort') : t('history.allMonths')}
            </Text>
          </Touchable>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  capsule: { padding: 2, borderRadius: MIN_TOUCH_SIZE / 2 + 3 },
  month: { alignItems: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
});
