import { Tabs } from 'expo-router/js-tabs';

import { Scene } from '@/components/shell/Scene';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsRoute() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children, navigation, route }) => {
        const { routes, index } = navigation.getState();
        return <Scene isHidden={routes[index]?.key !== route.key}>{children}</Scene>;
      }}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
