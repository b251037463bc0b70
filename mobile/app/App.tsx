import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './RecoveryScreen';
import { FeedbackProvider } from '../context/FeedbackContext';
import { PreferencesProvider } from '../context/PreferencesContext';
import { ServicesContext } from '../context/ServicesContext';
import type { DeviceServices } from '../services/device/deviceServices';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: DeviceServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesProvider>
              <FeedbackProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen} onError={hideSplashScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </FeedbackProvider>
            </PreferencesProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
