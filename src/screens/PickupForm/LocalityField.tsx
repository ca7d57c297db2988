import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocalitySearchSheet } from './LocalitySearchSheet';
import type { PickupFormControl } from './pickupSchema';
import { findPinCode, removeLocalitySuffix } from './streetAddress';
import { PickerButton } from '../../components/form/PickerButton';
import type { LocalitySummary } from '../../services/generated/api';

interface LocalityFieldProps {
  control: PickupFormControl;
  street: string;
  onChangeStreet(street: string): void;
}

export function LocalityField({ control, street, onChangeStreet }: LocalityFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'locality' });
  const [isSearching, setIsSearching] = useState(false);

  function selectLocality(locality: LocalitySummary): void {
    field.onChange(locality);
    onChangeStreet(removeLocalitySuffix(street, locality.label));
  }

  return (
    <>
      <PickerButton
        focusRef={field.ref}
        label={t('pickups.form.locality')}
        valueText={field.value?.label}
        placeholder={t('pickups.form.localityPlaceholder')}
        icon="search-outline"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <LocalitySearchSheet
          initialSearchText={findPinCode(street)}
          onSelect={selectLocality}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
