import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from '../components';
import { useDailySnapshot } from '../hooks/useDailySnapshot';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { SetupScreen } from '../screens/practice/SetupScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { TextbookScreen } from '../screens/textbook/TextbookScreen';
import { useLook } from '../theme/Look';
import { typeScale } from '../theme/tokens';
import type { TabRoutes } from './routes';
import { screenLayout } from './WhileFocused';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

const tab = (title: string, glyph: GlyphName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => <Glyph name={glyph} tone={focused ? 'accent' : 'muted'} />,
});

export function Tabs(): ReactElement {
  const { palette } = useLook();
  const { bottom } = useSafeAreaInsets();
  useDailySnapshot();
  const { size, leading } = typeScale.tiny;
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontSize: size, lineHeight: size * leading },
    tabBarStyle: { height: BAR_HEIGHT + bottom },
  };
  return (
    <Tab.Navigator screenOptions={options} screenLayout={screenLayout}>
      <Tab.Screen name="Home" component={HomeScreen} options={tab('ホーム', 'home')} />
      <Tab.Screen name="Practice" component={SetupScreen} options={tab('演習', 'practice')} />
      <Tab.Screen name="Textbook" component={TextbookScreen} options={tab('テキスト', 'textbook')} />
      <Tab.Screen name="Review" component={ReviewScreen} options={tab('復習', 'review')} />
      <Tab.Screen name="Me" component={MeScreen} options={tab('マイページ', 'me')} />
    </Tab.Navigator>
  );
}
