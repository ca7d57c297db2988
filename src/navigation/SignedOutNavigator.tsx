import { NavigationContainer } from '@react-navigation/native';

import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { Stack, useNavigationTheme } from './stack';

export function SignedOutNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
