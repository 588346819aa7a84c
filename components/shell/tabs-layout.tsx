import { Tabs } from 'expo-router/js-tabs';
import { AppTabBar } from './app-tab-bar';

export function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />} />;
}
