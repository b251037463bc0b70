import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import type { AuthParamList } from '../auth/authParamList';
import { CreateCompanyScreen } from '../auth/CreateCompanyScreen';
import { JoinCompanyScreen } from '../auth/JoinCompanyScreen';
import { ResetPasswordScreen } from '../auth/ResetPasswordScreen';
import { SignInScreen } from '../auth/SignInScreen';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
        <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
