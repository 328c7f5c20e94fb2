import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { HasTabBarContext } from '@/components/bottomInset';
import { TabBar, TABS } from '@/features/navigation/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
