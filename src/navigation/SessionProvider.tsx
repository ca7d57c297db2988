import type { ReactNode } from 'react';

import { ConnectionAnnouncer } from '../components/layout/ConnectionAnnouncer';
import { DateFormatterProvider } from '../components/layout/DateFormatterProvider';
import { ProfileContext } from '../hooks/useProfile';
import { LaunchFailureScreen } from '../screens/Launch/LaunchFailureScreen';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { useGetProfileQuery } from '../services/usersApi';

/** Renders its children once the signed-in user's profile is known. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const profileQuery = useGetProfileQuery();
  if (!profileQuery.data) {
    return profileQuery.error ? <LaunchFailureScreen query={profileQuery} /> : <LaunchScreen />;
  }
  return (
    <ProfileContext value={profileQuery.data}>
      <ConnectionAnnouncer />
      <DateFormatterProvider>{children}</DateFormatterProvider>
    </ProfileContext>
  );
}
