import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTheme } from 'react-native-paper';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/core/useObservable';

export function RootNavigator(): ReactElement {
  const { sessionManager } = useServices();
  const { showBoundary } = useErrorBoundary();
  const authState = useObservable(sessionManager.authState);
  const theme = useTheme();

  useEffect(() => {
    sessionManager.restoreSession().then(hideSplashScreen, showBoundary);
  }, [sessionManager, showBoundary]);

  return (
    <>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {authState.status === 'signed_out' && <AuthNavigator />}
      {authState.status === 'signed_in' && <AppNavigator activeSession={authState} />}
    </>
  );
}
