import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/**
 * Whether the screen has lost the focus since the caller mounted, as when a notification opens another screen.
 * `useIsFocused` would also hide the discard confirmation of a covered form that a link removes.
 */
export function useHasScreenLostFocus(): boolean {
  const navigation = useContext(NavigationContext);
  const [hasLostFocus, setHasLostFocus] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setHasLostFocus(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setHasLostFocus(false)), [navigation]);
  return hasLostFocus;
}
