import { NavigationContainer } from '@react-navigation/native';

import { Stack, useNavigationTheme, useStackScreenOptions } from './stack';
import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPasswordScreen';
import { RedeemCodeScreen } from '../screens/RedeemCode/RedeemCodeScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';

export function SignedOutNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={useStackScreenOptions()}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="RedeemCode" component={RedeemCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
