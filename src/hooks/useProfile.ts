import { createContext } from 'react';

import type { UserProfile } from '../services/generated/api';
import { useRequiredContext } from '../utils/useRequiredContext';

export const ProfileContext = createContext<UserProfile | null>(null);

/** Returns the signed-in user. */
export function useProfile(): UserProfile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
