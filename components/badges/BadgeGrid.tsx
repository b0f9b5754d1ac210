import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { goBack, openShare } from '@/hooks/navigation';
import { useSelect } from '@/hooks/useStore';
import { badgeRule } from '@/lib/domain/badges';
import { BADGE_KEYS, type BadgeKey } from '@/lib/domain/model';
import { badgeWords } from '@/lib/i18n/badgeWords';
import { useWords } from '@/lib/i18n/useWords';
import { selectBook } from '@/lib/store/selectors';
import { categoryColor } from '@/lib/theme/palette';
import { GAP } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

import { BADGE_LOOKS } from './badgeLooks';

function BadgeTile({ badge, earned }: { badge: BadgeKey; earned: boolean }) {
  const { t } = useWords();
  const { dark, muted } = usePalette();
  const { icon, colorKey } = BADGE_LOOKS[badgeRule(badge).kind];
  const { title, rule } = badgeWords(t, badge);
  return (
    <Card style={[styles.tile, !earned && styles.locked]}>
      <Tap
        testID={`badge-${badge}`}
        disabled={!earned}
        onPress={() => openShare({ badge })}
        style={styles.content}
      >
        <IconDisc
          name={earned ? icon : 'lock-outline'}
          color={earned ? categoryColor(colorKey, dark) : muted}
          size={48}
        />
        <Txt kind="label" ink={earned ? 'text' : 'muted'} centred>
          {title}
        </Txt>
        <Txt kind="detail" ink="muted" centred style={styles.rule}>
          {rule}
        </Txt>
        <Txt kind="tiny" ink={earned ? 'money' : 'muted'} centred>
          {t(earned ? 'badges.earned' : 'badges.locked')}
        </Txt>
      </Tap>
    </Card>
  );
}

export function BadgeGrid() {
  const { t } = useWords();
  const awards = useSelect((state) => selectBook(state).badgeAwards);
  return (
    <Page title={t('badges.title')} onBack={goBack}>
      <Txt ink="muted" centred>
        {t(awards.length ? 'badges.progress' : 'badges.noneYet', {
          earned: awards.length,
          all: BADGE_KEYS.length,
        })}
      </Txt>
      <View style={styles.grid}>
        {BADGE_KEYS.map((badge) => (
          <BadgeTile
            key={badge}
            badge={badge}
            earned={awards.some(({ badgeKey }) => badgeKey === badge)}
          />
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
