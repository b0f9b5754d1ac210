import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/store';
import { BADGE_KEYS } from '@/lib/domain/model';
import { groupDigits } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectUserData, selectStreak } from '@/lib/store/selectors';
import { categoryColor } from '@/lib/theme/palette';
import { ROW_INSETS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

function Count({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <View>
      <Text variant="titleMedium" testID={testID} style={layout.digits}>
        {value}
      </Text>
      <Text variant="bodySmall" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function StreakCard() {
  const { t } = useTranslation();
  const { dark, muted } = usePalette();
  const { current, best } = useAppSelector(selectStreak);
  const earned = useAppSelector((state) => selectUserData(state).badgeAwards.length);
  return (
    <Card>
      <Touchable
        testID="badges-open"
        onPress={() => router.navigate('/badges')}
        style={[layout.row, styles.row]}
      >
        <IconAvatar name="fire" color={current ? categoryColor('orange', dark) : muted} />
        <View style={[layout.ends, layout.fill]}>
          <Count label={t('home.streak')} value={groupDigits(current)} testID="streak-current" />
          <Count label={t('home.best')} value={groupDigits(best)} testID="streak-best" />
          <Count
            label={t('badges.title')}
            value={`${earned}/${BADGE_KEYS.length}`}
            testID="badge-count"
          />
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ row: ROW_INSETS });
