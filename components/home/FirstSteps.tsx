import { View } from 'react-native';

import { ChipGrid, ChipTile } from '@/components/chips/ChipTile';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { openBackup, openBlankRecord, openRecord } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { STARTERS } from '@/lib/domain/chips';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectVisibleCategories } from '@/lib/store/selectors';

/** What Home shows before there is any record. */
export function FirstSteps() {
  const { t } = useTranslation();
  const categories = useAppSelector(selectVisibleCategories);
  const starters = STARTERS.filter(({ categoryId }) =>
    categories.some(({ id }) => id === categoryId),
  );

  return (
    <View style={layout.stack}>
      <Text color="muted" centered>
        {t('home.emptyBody')}
      </Text>
      <ChipGrid>
        {starters.map(({ id, amountYen, categoryId }) => (
          <ChipTile
            key={id}
            testID="starter-chip"
            amountYen={amountYen}
            categoryId={categoryId}
            label={t(`home.starters.${id}`)}
            onPress={() => openRecord({ amount: amountYen, category: categoryId })}
          />
        ))}
      </ChipGrid>
      <Button
        testID="home-first"
        mode="outlined"
        icon="sprout-outline"
        label={t('home.emptyAction')}
        onPress={openBlankRecord}
      />
      <Button testID="home-restore" mode="text" label={t('backup.import')} onPress={openBackup} />
    </View>
  );
}
