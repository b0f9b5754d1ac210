import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';

export default function TabsRoute() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
