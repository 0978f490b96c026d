import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { HomeTabRoutes } from '@/app/navigation/routes';
import { SUBJECTS } from '@/shared/enums';
import { HomeScreen } from './home-screen';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {SUBJECTS.map((subject) => (
        <Tabs.Screen key={subject} name={subject} component={HomeScreen} />
      ))}
    </Tabs.Navigator>
  );
}
