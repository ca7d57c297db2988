import { useTranslation } from 'react-i18next';

import { LocalityMap } from '../../components/pickups/LocalityMap';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useExternalApps } from '../../hooks/useExternalApps';
import type { PickupDetail } from '../../services/generated/api';
import { isPickupOpen } from '../../utils/isPickupOpen';

export function AddressCard({ pickup: { address, locality, status } }: { pickup: PickupDetail }) {
  const { t } = useTranslation();
  const { openMaps } = useExternalApps();
  return (
    <Card>
      <Text variant="bodyStrong" selectable>
        {address}
      </Text>
      {isPickupOpen(status) && (
        <Button
          compact
          variant="secondary"
          icon="navigate"
          label={t('pickups.detail.navigate')}
          onPress={() => openMaps(address)}
        />
      )}
      <LocalityMap locality={locality} />
    </Card>
  );
}
