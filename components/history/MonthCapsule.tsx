import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Card } from '@/components/ui/Card';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useSelect } from '@/hooks/useStore';
import { monthsInUse } from '@/lib/domain/bars';
import type { Month } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useWords } from '@/lib/i18n/useWords';
import { selectLedger, selectToday } from '@/lib/store/selectors';
import { TOUCH } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { chosen: Month | null; onChoose: (month: Month | null) => void };

const selectMonthChoices = createSelector([selectLedger, selectToday], (ledger, today) => [
  null,
  ...monthsInUse(ledger, today, 2).reverse(),
]);

const LARGEST_TEXT = 1.5;

export function MonthCapsule({ chosen, onChoose }: Props) {
  const { t } = useWords();
  const { control } = usePalette();
  const list = useRef<FlatList<Month | null>>(null);
  const width = 96 * Math.min(Math.max(useWindowDimensions().fontScale, 1), LARGEST_TEXT);
  const months = useSelect(selectMonthChoices, shallowEqual);
  const offset = Math.max(months.indexOf(chosen) - 1, 0) * width;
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
        extraData={chosen}
        initialNumToRender={5}
        windowSize={3}
        keyExtractor={(month) => month ?? 'all'}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        renderItem={({ item: month }) => (
          <Tap
            role="radio"
            aria-checked={month === chosen}
            testID={`month-${month ?? 'all'}`}
            onPress={() => onChoose(month)}
            style={[styles.month, { width }, month === chosen && { backgroundColor: control }]}
          >
            <Txt
              kind="label"
              ink={month === chosen ? 'onControl' : 'muted'}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {month ? formatDate(t, month, 'monthYearShort') : t('history.allMonths')}
            </Txt>
          </Tap>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  capsule: { padding: 2, borderRadius: TOUCH / 2 + 3 },
  month: { alignItems: 'center', borderRadius: TOUCH / 2 },
});
