import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocalitySearchSheet } from './LocalitySearchSheet';
import type { PickupFormControl } from './pickupSchema';
import { PickerButton } from '../../components/form/PickerButton';

export function LocalityField({ control }: { control: PickupFormControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'locality' });
  const [isSearching, setIsSearching] = useState(false);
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
      {isSearching && <LocalitySearchSheet onSelect={field.onChange} onClose={() => setIsSearching(false)} />}
    </>
  );
}
