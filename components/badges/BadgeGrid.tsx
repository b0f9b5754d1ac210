import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { goBack, openShare } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { badgeProgress, badgeRule } from '@/lib/domain/badges';
import { localDayOf } from '@/lib/domain/days';
import { BADGE_KEYS, type BadgeKey } from '@/lib/domain/model';
import { formatYen, groupDigits } from '@/lib/domain/money';
import { badgeText } from '@/lib/i18n/badgeText';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectToday, selectUserData } from '@/lib/store/selectors';
import { categoryColor } from '@/lib/theme/palette';
import { GAP } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { BADGE_STYLES } from './badgeStyles';

function BadgeTile({ badge }: { badge: BadgeKey }) {
  const { t } = useTranslation();
  const { dark, muted } = usePalette();
  const userData = useAppSelector(selectUserData);
  const { value } = badgeProgress(badge, userData, useAppSelector(selectToday));
  const earned = userData.badgeAwards.find(({ badgeKey }) => badgeKey === badge);
  const { kind, threshold } = badgeRule(badge);
  const format = kind === 'total' ? formatYen : groupDigits;
  const { icon, colorKey } = BADGE_STYLES[kind];
  const { title, rule } = badgeText(t, badge);
  return (
    <Card style={[styles.tile, !earned && styles.locked]}>
      <Touchable
        testID={`badge-${badge}`}
        disabled={!earned}
        onPress={() => openShare({ badge })}
        style={styles.content}
      >
        <IconAvatar
          name={earned ? icon : 'lock-outline'}
          color={earned ? categoryColor(colorKey, dark) : muted}
          size={48}
        />
        <Text variant="labelLarge" color={earned ? 'text' : 'muted'} centered>
          {title}
        </Text>
        <Text variant="bodySmall" color="muted" centered style={styles.rule}>
          {rule}
        </Text>
        <Text variant="labelSmall" color={earned ? 'money' : 'muted'} centered>
          {earned
            ? t('badges.earned', { day: formatDate(t, localDayOf(earned.earnedAt), 'dayYear') })
            : `${t('badges.locked')} · ${format(value)} / ${format(threshold)}`}
        </Text>
      </Touchable>
    </Card>
  );
}

export function BadgeGrid() {
  const { t } = useTranslation();
  const awards = useAppSelector((state) => selectUserData(state).badgeAwards);
  return (
    <Page title={t('badges.title')} onBack={goBack}>
      <Text color="muted" centered>
        {t(awards.length ? 'badges.progress' : 'badges.noneYet', {
          earned: awards.length,
          all: BADGE_KEYS.length,
        })}
      </Text>
      <View style={styles.grid}>
        {BADGE_KEYS.map((badge) => (
          <BadgeTile key={badge} badge={badge} />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexBasis: '45%', flexGrow: 1 },
  locked: { backgroundColor: 'transparent' },
  content: { flexGrow: 1, alignItems: 'center', gap: 4, padding: GAP },
  rule: { flexGrow: 1 },
});
