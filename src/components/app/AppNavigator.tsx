import {
  DarkTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { COLORS } from '../../config/theme';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootStackParams } from '../../types/navigation';
import { HomeScreen } from '../home/HomeScreen';
import { ExampleScreen } from '../learning/ExampleScreen';
import { ReviewScreen } from '../learning/ReviewScreen';
import { SimilarQuestionScreen } from '../learning/SimilarQuestionScreen';
import { PracticeScreen } from '../practice/PracticeScreen';
import { AddLearnerScreen } from '../profiles/AddLearnerScreen';
import { EditLearnerScreen } from '../profiles/EditLearnerScreen';
import { ProfilesScreen } from '../profiles/ProfilesScreen';
import { ProgressScreen } from '../progress/ProgressScreen';
import { TopicProgressScreen } from '../progress/TopicProgressScreen';
import { AlbumScreen } from '../rewards/AlbumScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SummaryScreen } from '../summary/SummaryScreen';
import { BrowserScreen } from '../topics/BrowserScreen';
import { SearchScreen } from '../topics/SearchScreen';
import { LearnerScope } from './LearnerScope';
import { ScreenDisplayProvider } from './ScreenDisplayProvider';

const Stack = createNativeStackNavigator<RootStackParams>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.room },
};

/** A pass through the gate ends on navigating to any other route. */
const ADULT_ROUTES = ['EditLearner', 'Progress', 'TopicProgress'];

function renderGuestLayout({ children }: { children: ReactElement }) {
  return <ScreenDisplayProvider>{children}</ScreenDisplayProvider>;
}

function renderChildLayout({ children }: { children: ReactElement }) {
  return <LearnerScope>{children}</LearnerScope>;
}

function renderAdultLayout({ children }: { children: ReactElement }) {
  return <LearnerScope isForAdult>{children}</LearnerScope>;
}

export const AppNavigator = memo(function AppNavigator() {
  const { gateStore } = useRuntime();

  function revokePassOutsideAdultRoutes(state: NavigationState | undefined) {
    if (!state || !ADULT_ROUTES.includes(state.routes[state.index].name)) {
      gateStore.getState().revokePass();
    }
  }

  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{ enabled: false }}
      onStateChange={revokePassOutsideAdultRoutes}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenLayout={renderGuestLayout}>
          <Stack.Screen name="Profiles" component={ProfilesScreen} />
          <Stack.Screen name="AddLearner" component={AddLearnerScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={renderChildLayout}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Browser" component={BrowserScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Stickers" component={AlbumScreen} />
          <Stack.Screen
            name="Practice"
            component={PracticeScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Example" component={ExampleScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen
            name="SimilarQuestion"
            component={SimilarQuestionScreen}
            options={{ gestureEnabled: false }}
          />
        </Stack.Group>
        <Stack.Group screenLayout={renderAdultLayout}>
          <Stack.Screen name="EditLearner" component={EditLearnerScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="TopicProgress" component={TopicProgressScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
});
