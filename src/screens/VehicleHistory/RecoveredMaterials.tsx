import { useTranslation } from 'react-i18next';

import { EntryRow } from '../../components/materials/EntryRow';
import { useEntrySheet } from '../../components/materials/EntrySheet';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useProfile } from '../../hooks/useProfile';
import { useListMaterialEntryPagesInfiniteQuery } from '../../services/materialsApi';
import { listLoadedItems } from '../../services/pagination';

/** Renders the vehicle's material entries, including the voided ones, or nothing if the user sees none. */
export function RecoveredMaterials({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const { canViewMaterials } = useProfile().permissions;
  const query = useListMaterialEntryPagesInfiniteQuery({ vehicleId }, { skip: !canViewMaterials });
  const entries = listLoadedItems(query.currentData) ?? [];
  const { entrySheet, openEntry } = useEntrySheet(entries);
  return (
    entries.length > 0 && (
      <>
        <SectionTitle title={t('materials.entries.ofVehicle')} />
        <ListCard>
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} onPress={() => openEntry(entry.id)} />
          ))}
        </ListCard>
        {query.hasNextPage && (
          <Button variant="plain" label={t('common.loadMore')} onPress={query.fetchNextPage} />
        )}
        {entrySheet}
      </>
    )
  );
}
