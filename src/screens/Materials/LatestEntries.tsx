import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/layout/QueryFallback';
import { EntryRow } from '../../components/materials/EntryRow';
import { useEntrySheet } from '../../components/materials/EntrySheet';
import { PendingEntryRow, usePendingEntries } from '../../components/materials/PendingEntries';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { DateRange } from '../../services/generated/api';
import { useListMaterialEntryPagesInfiniteQuery } from '../../services/materialsApi';

const MAX_ENTRY_COUNT = 5;

export function LatestEntries({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const entriesQuery = useListMaterialEntryPagesInfiniteQuery(range);
  const entries = entriesQuery.currentData?.pages[0]?.items;
  const pendingItems = usePendingEntries(entries);
  const { entrySheet, openEntry } = useEntrySheet(entries);
  const rows = [
    ...pendingItems.map(item => <PendingEntryRow key={item.id} item={item} />),
    ...(entries ?? [])
      .slice(0, MAX_ENTRY_COUNT)
      .map(entry => <EntryRow key={entry.id} entry={entry} onPress={() => openEntry(entry.id)} />),
  ];
  return (
    <>
      <SectionTitle
        title={t('materials.entries.latest')}
        action={
          Boolean(entries?.length) && (
            <Button
              compact
              variant="plain"
              label={t('materials.seeAll')}
              onPress={() => navigation.navigate('MaterialEntries', { range })}
            />
          )
        }
      />
      {rows.length > 0 && <ListCard>{rows}</ListCard>}
      {!entries && (
        <QueryFallback compact query={entriesQuery} errorTitle={t('materials.entries.errorTitle')} />
      )}
      {entries && rows.length === 0 && (
        <Notice
          tone="neutral"
          icon="scale-outline"
          title={t('materials.entries.emptyTitle')}
          message={t('materials.entries.emptyMessage')}
        />
      )}
      {entrySheet}
    </>
  );
}
