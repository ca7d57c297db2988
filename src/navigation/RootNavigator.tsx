import { SessionProvider } from './SessionProvider';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { selectAuthStatus } from '../redux/authSlice';
import { selectIsUpdateRequired } from '../redux/connectionSlice';
import { useAppSelector } from '../redux/hooks';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { UpdateRequiredScreen } from '../screens/UpdateRequired/UpdateRequiredScreen';

export function RootNavigator() {
  const authStatus = useAppSelector(selectAuthStatus);
  const isUpdateRequired = useAppSelector(selectIsUpdateRequired);
  if (isUpdateRequired) {
    return <UpdateRequiredScreen />;
  }
  switch (authStatus) {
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
