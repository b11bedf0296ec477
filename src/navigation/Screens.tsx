import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DocumentScreen } from '../screens/about/DocumentScreen';
import { LicencesScreen } from '../screens/about/LicencesScreen';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RecoveryScreen } from '../screens/backup/RecoveryScreen';
import { CitationScreen } from '../screens/explanation/CitationScreen';
import { ExplanationScreen } from '../screens/explanation/ExplanationScreen';
import { GoalScreen } from '../screens/me/GoalScreen';
import { MemoBookScreen } from '../screens/memo/MemoBookScreen';
import { MemoEditorScreen } from '../screens/memo/MemoEditorScreen';
import { MockScreen } from '../screens/mock/MockScreen';
import { MockGradingScreen } from '../screens/mock/MockGradingScreen';
import { MockListScreen } from '../screens/mock/MockListScreen';
import { MockResultScreen } from '../screens/mock/MockResultScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { SessionScreen } from '../screens/practice/SessionScreen';
import { SummaryScreen } from '../screens/practice/SummaryScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { QuickScreen } from '../screens/quick/QuickScreen';
import { BookmarksScreen } from '../screens/review/BookmarksScreen';
import { UnitScreen } from '../screens/textbook/UnitScreen';
import { useAppSelector } from '../store/hooks';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';
import { screenLayout } from './WhileFocused';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Screens(): ReactElement {
  const onboarded = useAppSelector(state => state.records.settings.onboarded);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }} screenLayout={screenLayout}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Session" component={SessionScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="Explanation" component={ExplanationScreen} />
          <Stack.Screen name="Citation" component={CitationScreen} />
          <Stack.Screen name="Quick" component={QuickScreen} options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
          <Stack.Screen name="Unit" component={UnitScreen} />
          <Stack.Screen name="MemoBook" component={MemoBookScreen} />
          <Stack.Screen name="MemoEditor" component={MemoEditorScreen} />
          <Stack.Screen name="MockList" component={MockListScreen} />
          <Stack.Screen name="Mock" component={MockScreen} options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="MockResult" component={MockResultScreen} />
          <Stack.Screen name="MockGrading" component={MockGradingScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="Analysis" component={AnalysisScreen} />
          <Stack.Screen name="Goal" component={GoalScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Document" component={DocumentScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="Recovery" navigationKey={String(onboarded)} component={RecoveryScreen} />
    </Stack.Navigator>
  );
}
