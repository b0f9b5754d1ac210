import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';

export default function TabsRoute() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children, navigation, route }) => {
        const { routes, index } = navigation.getState();
        return <TabScene isHidden={routes[index]?.key !== route.key}>{children}</TabScene>;
      }}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
