import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useWords } from '@/lib/i18n/useWords';
import { TAB_BAR_HEIGHT } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const TABS = [
  { route: 'index', id: 'home', icon: 'home-variant' },
  { route: 'history', id: 'history', icon: 'clock-time-four' },
  { route: 'calculator', id: 'calculator', icon: 'calculator-variant' },
  { route: 'goals', id: 'goals', icon: 'flag-variant' },
  { route: 'settings', id: 'settings', icon: 'cog' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWords();
  const { card, line, accent, muted } = usePalette();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: card, borderColor: line, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ route, id, icon }) => {
        const selected = route === current;
        return (
          <Tap
            key={id}
            role="tab"
            aria-selected={selected}
            testID={`tab-${id}`}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon
              name={selected ? icon : `${icon}-outline`}
              size={24}
              color={selected ? accent : muted}
            />
            <Txt
              kind="tiny"
              ink={selected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.1}
              style={selected && styles.selected}
            >
              {t(`tabs.${id}`)}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', gap: 2 },
  selected: { fontWeight: '700' },
});
