import { SessionProvider } from './SessionProvider';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { selectAuthStatus } from '../redux/authSlice';
import { useAppSelector } from '../redux/hooks';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';

export function RootNavigator() {
  switch (useAppSelector(selectAuthStatus)) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'signedIn':
      return (
        <SessionProvider>
          <SignedInNavigator />
        </SessionProvider>
      );
  }
}
