import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { ALL_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import type { AppParamList } from './types';
import { ProfileContext, SessionContext } from '../../context/SessionContext';
import { useSessionLifecycle } from '../../hooks/auth/useSessionLifecycle';
import type { ActiveSession } from '../../services/session/sessionManager';
import { FirstSyncScreen } from '../sync/FirstSyncScreen';

const Stack = createNativeStackNavigator<AppParamList>();

function AppStack({ isAdmin }: { isAdmin: boolean }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {ALL_SCREENS.filter((screen) => isAdmin || !screen.isAdminOnly).map(({ name, component }) => (
        // Each screen types its own route through ScreenProps, which a list of all screens cannot express.
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

/** Everything that a signed-in user sees. */
export function AppNavigator({ activeSession }: { activeSession: ActiveSession }): ReactNode {
  const { queryClient, profileQuery } = useSessionLifecycle(activeSession);
  const profile = profileQuery.data;
  if (profile === undefined) {
    return null;
  }
  return (
    <SessionContext value={activeSession}>
      {profile === null ? (
        <FirstSyncScreen />
      ) : (
        <ProfileContext value={profile}>
          <QueryClientProvider client={queryClient}>
            <ThemedNavigationContainer key={profile.user.role}>
              <AppStack isAdmin={profile.isAdmin} />
            </ThemedNavigationContainer>
          </QueryClientProvider>
        </ProfileContext>
      )}
    </SessionContext>
  );
}
