import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryControl } from './entrySchema';
import { PickerButton } from '../../components/form/PickerButton';
import { SearchInput } from '../../components/form/SearchInput';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { IconLabel } from '../../components/ui/IconLabel';
import { SelectableRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useHasReachedYard } from '../../hooks/useHasReachedYard';
import { useVehicleList } from '../../hooks/useSavedLists';
import { useSearch } from '../../hooks/useSearch';
import { listLoadedItems } from '../../services/pagination';
import type { VehicleReference } from '../../types/navigation';
import { formatMakeAndModel, formatRegistration, joinDetails } from '../../utils/formatting';

interface VehiclePickerSheetProps {
  selectedId?: string;
  onSelect(vehicle: VehicleReference | null): void;
  onClose(): void;
}

function VehiclePickerSheet({ selectedId, onSelect, onClose }: VehiclePickerSheetProps) {
  const { t } = useTranslation();
  const { searchText, setSearchText, searchTerm } = useSearch();
  const query = useVehicleList({ search: searchTerm });
  const hasReachedYard = useHasReachedYard();
  const vehicles = listLoadedItems(query.currentData)?.filter(hasReachedYard);
  const title = t('materials.form.vehicle');
  return (
    <Sheet
      fullHeight
      title={title}
      header={
        <SearchInput
          placeholder={t('materials.form.searchVehicles')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={title}>
        {!searchTerm && (
          <SelectableRow
            title={t('materials.form.batch')}
            subtitle={t('materials.form.batchHint')}
            isSelected={!selectedId}
            onPress={() => onSelect(null)}
          />
        )}
        {vehicles?.map(({ id, stage, subject }) => (
          <SelectableRow
            key={id}
            title={formatRegistration(subject.registrationNumber ?? '')}
            subtitle={joinDetails(formatMakeAndModel(subject), t(`stages.names.${stage}`))}
            isSelected={id === selectedId}
            onPress={() => onSelect({ id, registrationNumber: subject.registrationNumber })}
          />
        ))}
      </View>
      {!vehicles && (
        <QueryFallback compact query={query} errorTitle={t('materials.form.vehiclesErrorTitle')} />
      )}
      {vehicles?.length === 0 && <IconLabel icon="search-outline" label={t('materials.form.noVehicle')} />}
    </Sheet>
  );
}

export function VehicleField({ control }: { control: EntryControl }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'vehicle' });
  return (
    <>
      <PickerButton
        label={t('materials.form.vehicle')}
        valueText={
          field.value ? formatRegistration(field.value.registrationNumber ?? '') : t('materials.form.batch')
        }
        icon="car-outline"
        focusRef={field.ref}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VehiclePickerSheet
          selectedId={field.value?.id}
          onSelect={vehicle => {
            field.onChange(vehicle);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
