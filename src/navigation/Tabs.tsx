import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useDailySnapshot } from '../hooks/useDailySnapshot';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { SetupScreen } from '../screens/practice/SetupScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { TextbookScreen } from '../screens/textbook/TextbookScreen';
import type { TabRoutes } from './routes';
import { tabBar } from './TabBar';
import { screenLayout } from './WhileFocused';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  useDailySnapshot();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout} tabBar={tabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Practice" component={SetupScreen} />
      <Tab.Screen name="Textbook" component={TextbookScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
