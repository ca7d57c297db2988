import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChip } from './OptionChip';
import { describeGroupingConflict } from './combinations';
import type { SectionProps } from './types';
import { PickerButton } from '../../components/form/PickerButton';
import { ChipRow } from '../../components/ui/ChipGroup';
import { IconLabel } from '../../components/ui/IconLabel';
import { Sheet } from '../../components/ui/Sheet';

function GroupingSheet({ definition, options, onChange, onClose }: SectionProps & { onClose(): void }) {
  const { t } = useTranslation();
  const groupings = options.groupings.map(({ grouping }) => ({
    grouping,
    conflict: describeGroupingConflict(options, definition, grouping),
  }));
  return (
    <Sheet title={t('reports.builder.groupBy')} onClose={onClose}>
      <ChipRow role="radiogroup" aria-label={t('reports.builder.groupBy')}>
        {groupings.map(({ grouping, conflict }) => (
          <OptionChip
            key={grouping}
            label={t(`reports.groupings.${grouping}`)}
            isSelected={grouping === definition.groupBy}
            disabled={conflict !== undefined}
            onPress={() => {
              onChange({ groupBy: grouping });
              onClose();
            }}
          />
        ))}
      </ChipRow>
      {groupings.map(
        ({ grouping, conflict }) =>
          conflict && <IconLabel key={grouping} icon="information-circle-outline" label={conflict} />,
      )}
    </Sheet>
  );
}

export function GroupingSection(sectionProps: SectionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { definition, options } = sectionProps;
  return (
    <>
      <PickerButton
        label={t('reports.builder.groupBy')}
        valueText={t(`reports.groupings.${definition.groupBy}`)}
        icon="chevron-down"
        errorMessage={describeGroupingConflict(options, definition, definition.groupBy)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GroupingSheet {...sectionProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
