import { useTranslation } from 'react-i18next';

import { OptionChip } from './OptionChip';
import { describeGroupingConflict } from './combinations';
import type { SectionProps } from './types';
import { FieldError } from '../../components/form/Field';
import { ChipRow } from '../../components/ui/ChipGroup';
import { IconLabel } from '../../components/ui/IconLabel';
import { SectionTitle } from '../../components/ui/SectionTitle';

export function GroupingSection({ definition, options, onChange }: SectionProps) {
  const { t } = useTranslation();
  const groupings = options.groupings.map(({ grouping }) => ({
    grouping,
    conflict: describeGroupingConflict(options, definition, grouping),
  }));
  return (
    <>
      <SectionTitle title={t('reports.builder.groupBy')} />
      <ChipRow role="radiogroup" aria-label={t('reports.builder.groupBy')}>
        {groupings.map(({ grouping, conflict }) => (
          <OptionChip
            key={grouping}
            label={t(`reports.groupings.${grouping}`)}
            isSelected={grouping === definition.groupBy}
            disabled={conflict !== undefined}
            onPress={() => onChange({ groupBy: grouping })}
          />
        ))}
      </ChipRow>
      <FieldError message={describeGroupingConflict(options, definition, definition.groupBy)} />
      {groupings.map(
        ({ grouping, conflict }) =>
          conflict &&
          grouping !== definition.groupBy && (
            <IconLabel key={grouping} icon="information-circle-outline" label={conflict} />
          ),
      )}
    </>
  );
}
