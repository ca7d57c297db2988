import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EntryRow } from '../../components/materials/EntryRow';
import { useEntrySheet } from '../../components/materials/EntrySheet';
import { usePendingEntries } from '../../components/materials/PendingEntries';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { FilterBar } from '../../components/ui/FilterBar';
import { useProfile } from '../../hooks/useProfile';
import type { MaterialEntryKind } from '../../services/generated/api';
import { zMaterialEntryKind } from '../../services/generated/zod.gen';
import { useListMaterialEntryPagesInfiniteQuery } from '../../services/materialsApi';
import { listLoadedItems } from '../../services/pagination';
import type { StackScreenProps } from '../../types/navigation';

/** Lists the entries of a range, of one material in that range, or of one vehicle. */
export function MaterialEntriesScreen({ navigation, route }: StackScreenProps<'MaterialEntries'>) {
  const { t } = useTranslation();
  const { canRecordMaterials } = useProfile().permissions;
  const { range, material, vehicle } = route.params;
  const [kind, setKind] = useState<MaterialEntryKind>();
  const query = useListMaterialEntryPagesInfiniteQuery({ ...range, material, vehicleId: vehicle?.id, kind });
  const entries = listLoadedItems(query.currentData);
  const pendingItems = usePendingEntries(entries, vehicle?.id);
  const { entrySheet, openEntry } = useEntrySheet(entries);

  const footer = vehicle && canRecordMaterials && (
    <Button
      fill
      icon="add"
      label={t('materials.form.titles.recovery')}
      onPress={() => navigation.navigate('MaterialEntryForm', { kind: 'recovery', vehicle })}
    />
  );
  const listTitle = t(vehicle ? 'materials.entries.ofVehicle' : 'materials.entries.title');

  return (
    <Screen title={material ? t(`materials.names.${material}`) : listTitle} footer={footer}>
      {!vehicle && (
        <FilterBar
          label={t('materials.entries.filter')}
          options={[
            { value: undefined, label: t('common.all') },
            ...zMaterialEntryKind.options.map(value => ({
              value,
              label: t(`materials.entries.kinds.${value}`),
            })),
          ]}
          value={kind}
          onChange={setKind}
        />
      )}
      <PagedList
        query={query}
        pendingItems={kind || material ? [] : pendingItems}
        renderItem={entry => (
          <ListCard>
            <EntryRow entry={entry} onPress={() => openEntry(entry.id)} />
          </ListCard>
        )}
        emptyState={{
          icon: 'scale-outline',
          title: t('materials.entries.emptyTitle'),
          message: t('materials.entries.emptyMessage'),
        }}
        errorTitle={t('materials.entries.errorTitle')}
        skeleton="rowCards"
      />
      {entrySheet}
    </Screen>
  );
}
