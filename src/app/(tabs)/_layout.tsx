import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

/** Each tab screen renders `TabBar` itself, so the navigator draws none. */
export default function TabsLayout(): ReactElement {
  return <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />;
}
