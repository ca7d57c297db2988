import { NavigationContainer } from '@react-navigation/native';

import { Stack, useNavigationTheme } from './stack';
import { SignInScreen } from '../screens/SignIn/SignInScreen';

export function SignedOutNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
