import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { Inert } from '@/components/ui/Inert';
import { layout } from '@/components/ui/layout';

export default function TabsRoute() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />} // A browser keeps the other tabs drawn underneath, where a key could press their buttons unseen.
      screenLayout={({ children, navigation, route }) => {
        const { routes, index } = navigation.getState();
        return (
          <Inert when={routes[index]?.key !== route.key} style={layout.fill}>
            {children}
          </Inert>
        );
      }}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
