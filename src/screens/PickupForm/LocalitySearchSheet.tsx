import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchInput } from '../../components/form/SearchInput';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import { useSearch } from '../../hooks/useSearch';
import type { LocalitySummary } from '../../services/generated/api';
import { useSearchLocalitiesQuery } from '../../services/pickupsApi';

interface LocalitySearchSheetProps {
  initialSearchText: string;
  onSelect(locality: LocalitySummary): void;
  onClose(): void;
}

export function LocalitySearchSheet({ initialSearchText, onSelect, onClose }: LocalitySearchSheetProps) {
  const { t } = useTranslation();
  const { searchText, setSearchText, searchTerm } = useSearch(initialSearchText);
  const localitiesQuery = useSearchLocalitiesQuery({ search: searchTerm });
  const localities = localitiesQuery.currentData;

  return (
    <Sheet
      fullHeight
      title={t('pickups.form.locality')}
      header={
        <SearchInput
          autoFocus
          placeholder={t('pickups.localities.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      onClose={onClose}
    >
      {!localities && (
        <QueryFallback compact query={localitiesQuery} errorTitle={t('pickups.localities.errorTitle')} />
      )}
      {localities?.length === 0 && (
        <StateMessage
          compact
          icon="map-outline"
          title={t('pickups.localities.noMatchTitle')}
          message={t('pickups.localities.noMatchMessage')}
        />
      )}
      <View>
        {localities?.map(locality => (
          <ListRow
            key={locality.id}
            leading={<Icon name="location-outline" color="primary" />}
            title={locality.label}
            onPress={() => {
              onClose();
              onSelect(locality);
            }}
          />
        ))}
      </View>
      {localities && localities.length > 0 && (
        <Text variant="caption" color="neutral">
          {t('pickups.localities.attribution')}
        </Text>
      )}
    </Sheet>
  );
}
