import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/form/Field';
import { PickerButton } from '../../components/form/PickerButton';
import { ChipGroup, type ChipOption } from '../../components/ui/ChipGroup';
import { IconLabel } from '../../components/ui/IconLabel';
import { Sheet } from '../../components/ui/Sheet';

interface FilterPickerProps<Value> {
  label: string;
  /** The label of the option that clears the filter. */
  placeholder: string;
  options: ChipOption<Value>[];
  value: Value | null;
  /** Replaces the picker with the reason why the filter does not apply. */
  conflict?: string;
  onChange(value: Value | null): void;
}

export function FilterPicker<Value>({
  label,
  placeholder,
  options,
  value,
  conflict,
  onChange,
}: FilterPickerProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (conflict) {
    return (
      <Field label={label}>
        <IconLabel icon="information-circle-outline" label={conflict} />
      </Field>
    );
  }
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? t('reports.builder.unknownValue');
  return (
    <>
      <PickerButton
        label={label}
        valueText={value === null ? undefined : selectedLabel}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChipGroup<Value | null>
            label={label}
            options={[{ value: null, label: placeholder }, ...options]}
            value={value}
            onChange={selectedValue => {
              onChange(selectedValue);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
