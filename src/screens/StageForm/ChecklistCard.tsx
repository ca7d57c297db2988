import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequirementCard } from './RequirementCard';
import type { StageDraftControl } from './stageDraft';
import { useStyles } from './styles';
import { Divider } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { SelectableRow } from '../../components/ui/ListRow';
import { Column, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { ChecklistAnswer, ChecklistItem, ChecklistRequirement } from '../../services/generated/api';

interface ChecklistCardProps {
  control: StageDraftControl;
  requirement: ChecklistRequirement;
  onToggle(item: ChecklistItem): void;
}

/** Shows checkboxes when there is one possible answer, and a choice per item otherwise. */
export function ChecklistCard({
  control,
  requirement: { answers, requiredItems, optionalItems },
  onToggle,
}: ChecklistCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'checklist' });
  const onlyAnswer = answers.length === 1 ? answers[0] : undefined;
  const countedItems = requiredItems.length > 0 ? requiredItems : optionalItems;

  function toggleAnswer(item: ChecklistItem, answer: ChecklistAnswer | undefined): void {
    const { [item]: currentAnswer, ...otherAnswers } = field.value;
    field.onChange(answer === currentAnswer ? otherAnswers : { ...otherAnswers, [item]: answer });
    onToggle(item);
  }

  function renderItem(item: ChecklistItem) {
    const name = t(`stages.checklist.items.${item}`);
    if (onlyAnswer) {
      return (
        <SelectableRow
          key={item}
          role="checkbox"
          title={name}
          isSelected={item in field.value}
          onPress={() => toggleAnswer(item, onlyAnswer)}
        />
      );
    }
    return (
      <SplitRow key={item}>
        <Column style={styles.checklistItemName}>
          <Text variant="smallStrong">{name}</Text>
          {optionalItems.includes(item) && (
            <Text variant="caption" color="neutral">
              {t('common.optional')}
            </Text>
          )}
        </Column>
        <ChipGroup
          label={name}
          options={answers.map(value => ({ value, label: t(`stages.checklist.answers.${value}`) }))}
          value={field.value[item]}
          onChange={answer => toggleAnswer(item, answer)}
        />
      </SplitRow>
    );
  }

  return (
    <RequirementCard
      focusRef={field.ref}
      title={t(onlyAnswer ? 'stages.checklist.recyclingTitle' : 'stages.checklist.removalTitle')}
      completedCount={countedItems.filter(item => item in field.value).length}
      requiredCount={Math.max(1, requiredItems.length)}
      errorMessage={fieldState.error?.message}
    >
      <Divider />
      <Column gap={onlyAnswer ? undefined : 'sm'}>
        {[...requiredItems, ...optionalItems].map(renderItem)}
      </Column>
    </RequirementCard>
  );
}
