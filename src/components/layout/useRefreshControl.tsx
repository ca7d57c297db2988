import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { type ColorName, useTheme } from '../../theme';

/**
 * Returns a refresh control that spins only for a pull by the user, not for background refetches.
 * `iosSpinnerColor` must suit the background, because only Android draws a disc behind the spinner.
 */
export function useRefreshControl(
  onRefresh?: () => unknown,
  iosSpinnerColor: ColorName = 'primary',
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        tintColor={colors[iosSpinnerColor]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
