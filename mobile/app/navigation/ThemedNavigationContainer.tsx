import { NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { navigationRef } from './navigationRef';
import { ModalHost } from '../../context/ModalContext';
import { darkTheme, lightTheme } from '../../styles/theme';

/** Sheets and dialogs render in its portal host, where they can use the navigation and the session. */
export function ThemedNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme().dark ? darkTheme : lightTheme;
  return (
    <NavigationContainer ref={navigationRef} theme={theme.navigation}>
      <ModalHost>{children}</ModalHost>
    </NavigationContainer>
  );
}
