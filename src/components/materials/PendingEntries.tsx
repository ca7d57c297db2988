import { useTranslation } from 'react-i18next';

import { usePendingItems } from '../../hooks/usePendingItems';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { QueueItem } from '../../redux/sendQueue/types';
import { joinDetails } from '../../utils/formatting';
import { formatGrams } from '../../utils/grams';
import { formatEntryMaterials, formatEntryTitle, sumWeightGrams } from '../../utils/materialEntries';
import { PendingPill } from '../sendQueue/PendingPill';
import { IconRow } from '../ui/ListRow';

/** Returns the entries that the server has not confirmed, newest first. They count in no figure yet. */
export function usePendingEntries(serverEntries: { id: string }[] = [], vehicleId?: string) {
  return usePendingItems(['createMaterialEntry'], undefined, serverEntries)
    .filter(({ write }) => !vehicleId || write.body.vehicleId === vehicleId)
    .reverse();
}

export function PendingEntryRow({ item: { write } }: { item: QueueItem<'createMaterialEntry'> }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { weights } = write.body;
  return (
    <IconRow
      icon="cloud-upload-outline"
      tone="warning"
      title={formatEntryTitle(write.body, t)}
      subtitle={joinDetails(formatEntryMaterials(weights, t), formatGrams(sumWeightGrams(weights)))}
      badge={<PendingPill />}
      onPress={() => navigation.navigate('SendQueue')}
    />
  );
}
