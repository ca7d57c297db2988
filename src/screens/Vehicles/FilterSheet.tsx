import { useTranslation } from 'react-i18next';

import { Field } from '../../components/form/Field';
import { ChipGroup, type ChipGroupProps } from '../../components/ui/ChipGroup';
import { Sheet } from '../../components/ui/Sheet';
import type { VehicleListFilter } from '../../types/navigation';
import { isStage } from '../../utils/stages';

interface FilterSheetProps extends Pick<ChipGroupProps<VehicleListFilter>, 'options' | 'value' | 'onChange'> {
  onClose(): void;
}

export function FilterSheet({ options, onClose, ...selection }: FilterSheetProps) {
  const { t } = useTranslation();
  const stageOptions = options.filter(({ value }) => value && isStage(value));
  const statusOptions = options.filter(option => !stageOptions.includes(option));
  const groups = [
    { label: t('vehicles.list.statusFilter'), options: statusOptions },
    { label: t('vehicles.list.stageFilter'), options: stageOptions },
  ];
  return (
    <Sheet title={t('vehicles.list.filterTitle')} onClose={onClose}>
      {groups.map(group => (
        <Field key={group.label} label={group.label}>
          <ChipGroup {...group} {...selection} />
        </Field>
      ))}
    </Sheet>
  );
}
