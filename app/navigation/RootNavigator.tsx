import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/app/constants/theme';
import { useSetting } from '@/app/hooks/useAppState';
import { useKeepAwakeSetting } from '@/app/hooks/useKeepAwakeSetting';
import { DashboardScreen } from '@/app/screens/dashboard/DashboardScreen';
import { OnboardingScreen } from '@/app/screens/onboarding/OnboardingScreen';
import { PlannerScreen } from '@/app/screens/planner/PlannerScreen';
import { SlotDetailScreen } from '@/app/screens/planner/SlotDetailScreen';
import { QuizScreen } from '@/app/screens/quiz/QuizScreen';
import { SettingsScreen } from '@/app/screens/settings/SettingsScreen';
import { AddZoneScreen } from '@/app/screens/zoneEditor/AddZoneScreen';
import { ZoneFormScreen } from '@/app/screens/zoneEditor/ZoneFormScreen';

import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

/** The settings select the available routes, so Back never returns to a finished setup step. */
export function RootNavigator(): ReactNode {
  const onboardingDone = useSetting('onboardingDone');
  const quizDone = useSetting('quizDone');
  const animation = useReducedMotion() ? 'none' : 'default';
  useKeepAwakeSetting();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {!onboardingDone && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {onboardingDone && !quizDone && <Stack.Screen name="Quiz" component={QuizScreen} />}
        {onboardingDone && quizDone && (
          <>
            <Stack.Screen name="Dashboard" component={DashboardScreen} />
            <Stack.Screen name="AddZone" component={AddZoneScreen} />
            <Stack.Screen name="ZoneForm" component={ZoneFormScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="RetakeQuiz"
              component={QuizScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
              <Stack.Screen name="Planner" component={PlannerScreen} />
              <Stack.Screen name="SlotDetail" component={SlotDetailScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
