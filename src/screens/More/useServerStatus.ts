import { useIsFocused } from '@react-navigation/native';

import { useProfile } from '../../hooks/useProfile';
import { useGetServerStatusQuery } from '../../services/operationsApi';

export type ServerStatusQuery = ReturnType<typeof useServerStatus>;

/** Returns the query for an admin. The tab stays mounted, so it is requested again each time the tab opens. */
export function useServerStatus() {
  const isFocused = useIsFocused();
  const { canAdminister } = useProfile().permissions;
  return useGetServerStatusQuery(undefined, { skip: !canAdminister || !isFocused });
}
