import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createTabScreenOptions } from '@/constants/navigation';

const TABS: readonly { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Portfolios', icon: 'pie-chart' },
  { name: 'scenarios', title: 'Scenarios', icon: 'zap' },
  { name: 'saved', title: 'Saved', icon: 'bookmark' },
  { name: 'account', title: 'Account', icon: 'user' },
];

export default function TabsLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tabs screenOptions={createTabScreenOptions(insets.bottom)}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
