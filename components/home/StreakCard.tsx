import { router } from 'expo-router';
import { StyleSheet, Text as InlineText, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/store';
import { monthOf } from '@/lib/domain/days';
import { BADGE_KEYS } from '@/lib/domain/model';
import { groupDigits } from '@/lib/domain/money';
import { recordedDaysIn } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectLedger, selectStreak, selectToday, selectUserData } from '@/lib/store/selectors';
import { categoryColor } from '@/lib/theme/palette';
import { ROW_INSETS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

/** Puts a figure where a translation has `#`, with a test id on the figure alone. */
function withFigure(text: string, figure: string, testID: string) {
  const [before, after] = text.split('#');
  return (
    <>
      {before}
      <InlineText testID={testID}>{figure}</InlineText>
      {after}
    </>
  );
}

/** After a lapse it leads with a welcome and this month's days, not with a zero. */
export function StreakCard() {
  const { t } = useTranslation();
  const { dark, muted } = usePalette();
  const { current, best } = useAppSelector(selectStreak);
  const earned = useAppSelector((state) => selectUserData(state).badgeAwards.length);
  const days = useAppSelector((state) =>
    recordedDaysIn(selectLedger(state), monthOf(selectToday(state))),
  );
  const hasLapsed = current === 0 && best > 0;
  const streak = withFigure(t('home.streak'), groupDigits(current), 'streak-current');

  return (
    <Card>
      <Touchable
        testID="badges-open"
        onPress={() => router.navigate('/badges')}
        style={[layout.row, styles.row]}
      >
        <IconAvatar
          name={hasLapsed ? 'hand-wave' : 'fire'}
          color={best ? categoryColor('orange', dark) : muted}
        />
        <View style={styles.text}>
          <Text variant="titleSmall">{hasLapsed ? t('home.welcomeBack') : streak}</Text>
          {hasLapsed && (
            <Text testID="home-welcome">
              {days ? t('home.daysThisMonth', { count: days }) : t('home.startAgain')}
            </Text>
          )}
          <Text variant="bodySmall" color="muted">
            {hasLapsed && <>{streak} · </>}
            {withFigure(t('home.best'), groupDigits(best), 'streak-best')}
            {' · '}
            {withFigure(t('home.badges'), `${earned}/${BADGE_KEYS.length}`, 'badge-count')}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ row: ROW_INSETS, text: { flex: 1, gap: 2 } });
