import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useSelect } from '@/hooks/useStore';
import { BADGE_KEYS } from '@/lib/domain/model';
import { groupDigits } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { selectBook, selectStreak } from '@/lib/store/selectors';
import { categoryColor } from '@/lib/theme/palette';
import { ROW_INSETS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

function Count({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <View>
      <Txt kind="heading" testID={testID} style={layout.digits}>
        {value}
      </Txt>
      <Txt kind="detail" ink="muted">
        {label}
      </Txt>
    </View>
  );
}

export function StreakCard() {
  const { t } = useWords();
  const { dark, muted } = usePalette();
  const { current, best } = useSelect(selectStreak);
  const earned = useSelect((state) => selectBook(state).badgeAwards.length);
  return (
    <Card>
      <Tap
        testID="badges-open"
        onPress={() => router.navigate('/badges')}
        style={[layout.row, styles.row]}
      >
        <IconDisc name="fire" color={current ? categoryColor('orange', dark) : muted} />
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
      </Tap>
    </Card>
  );
}

const styles = StyleSheet.create({ row: ROW_INSETS });
