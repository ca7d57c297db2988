import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, type ChipGroupProps } from '../../components/ui/ChipGroup';
import { Sheet } from '../../components/ui/Sheet';
import type { VehicleListFilter } from '../../types/navigation';

type StageFilterProps = Pick<ChipGroupProps<VehicleListFilter>, 'options' | 'value' | 'onChange'>;

/** Renders one chip that names the selected stage, and opens a sheet with all of them. */
export function StageFilter({ options, value, onChange }: StageFilterProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('vehicles.list.stageFilter');
  const selectedOption = options.find(option => option.value === value);

  function selectStage(filter: VehicleListFilter): void {
    setIsSheetOpen(false);
    onChange(filter);
  }

  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        label={selectedOption?.label ?? title}
        trailingIcon="chevron-down"
        isSelected={selectedOption !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <ChipGroup layout="grid" label={title} options={options} value={value} onChange={selectStage} />
        </Sheet>
      )}
    </>
  );
}
