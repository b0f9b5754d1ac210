import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { replaceWithShare } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { dayOf, type Day } from '@/lib/domain/days';
import type { Skip } from '@/lib/domain/model';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectToday } from '@/lib/store/selectors';

import { QuietLabel } from './QuietLabel';

type Props = {
  skip: Skip;
  selectedDay: Day | null;
  canRepeat: boolean;
  onRepeat: () => void;
  onDelete: () => void;
};

export function EditActions({ skip, selectedDay, canRepeat, onRepeat, onDelete }: Props) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  // An untouched date means now, which the button has to say if the sheet shows another day.
  const repeatsOnShownDay = selectedDay !== null || dayOf(skip.occurredAt) === today;

  return (
    <View style={styles.row}>
      <Touchable testID="record-delete" onPress={onDelete}>
        <QuietLabel icon="trash-can-outline" label={t('common.delete')} danger />
      </Touchable>
      <Touchable testID="record-again" disabled={!canRepeat} onPress={onRepeat}>
        <QuietLabel
          icon="repeat"
          label={t(repeatsOnShownDay ? 'record.again' : 'record.againToday')}
        />
      </Touchable>
      <Touchable testID="record-share" onPress={() => replaceWithShare(skip)}>
        <QuietLabel icon="share-variant" label={t('common.share')} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -8,
  },
});
