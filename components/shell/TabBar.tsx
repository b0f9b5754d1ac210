import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { TAB_BAR_HEIGHT } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const TABS = [
  { name: 'index', id: 'home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  {
    name: 'history',
    id: 'history',
    icon: 'clock-time-four-outline',
    activeIcon: 'clock-time-four',
  },
  {
    name: 'calculator',
    id: 'calculator',
    icon: 'calculator-variant-outline',
    activeIcon: 'calculator-variant',
  },
  { name: 'goals', id: 'goals', icon: 'flag-variant-outline', activeIcon: 'flag-variant' },
  { name: 'settings', id: 'settings', icon: 'cog-outline', activeIcon: 'cog' },
] as const;

type TabProps = {
  tab: (typeof TABS)[number];
  selected: boolean;
  navigation: BottomTabBarProps['navigation'];
};

function Tab({ tab: { name, id, icon, activeIcon }, selected, navigation }: TabProps) {
  const { t } = useTranslation();
  const { accent, muted } = usePalette();

  function press() {
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    const { defaultPrevented } = navigation.emit({
      type: 'tabPress',
      target,
      canPreventDefault: true,
    });
    if (!selected && !defaultPrevented) navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      testID={`tab-${id}`}
      onPress={press}
      style={styles.tab}
    >
      <Icon name={selected ? activeIcon : icon} size={24} color={selected ? accent : muted} />
      <Text
        variant="labelSmall"
        color={selected ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.1}
        style={selected && styles.selected}
      >
        {t(`tabs.${id}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { card, line } = usePalette();
  const current = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: card, borderColor: line, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map((tab) => (
        <Tab key={tab.id} tab={tab} selected={tab.name === current} navigation={navigation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', gap: 2 },
  selected: { fontWeight: '700' },
});
