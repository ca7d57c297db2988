import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import type { Coordinates } from '../../platform/location';
import { radii } from '../../theme';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Renders nothing in a build without a maps key. */
export function LocalityMap({ locality }: { locality: Coordinates }) {
  const { t } = useTranslation();
  const { MapView } = usePlatform().views;
  return (
    MapView && (
      <Column gap="sm">
        <View aria-hidden style={styles.frame}>
          <MapView marker={locality} style={StyleSheet.absoluteFill} />
        </View>
        <Text variant="caption" color="neutral">
          {t('pickups.detail.approximateMarker')}
        </Text>
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  frame: { height: 140, borderRadius: radii.control, overflow: 'hidden' },
});
