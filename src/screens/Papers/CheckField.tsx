import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PapersControl } from './papersSchema';
import { CheckResultPill } from '../../components/papers/PapersPills';
import { ListRow, SelectableRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { CheckState } from '../../services/generated/api';
import { zCheckResult } from '../../services/generated/zod.gen';
import { joinDetails } from '../../utils/formatting';

/** Renders one check. `savedState` names who recorded the result, until the user changes it. */
export function CheckField({ control, savedState }: { control: PapersControl; savedState: CheckState }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { check, checkedAt, userName } = savedState;
  const { field } = useController({ control, name: `checks.${check}` });
  const title = t(`papers.checks.${check}`);
  const isSaved = field.value === savedState.result;
  return (
    <>
      <ListRow
        title={title}
        subtitle={isSaved && checkedAt ? joinDetails(userName, dates.formatDayAndTime(checkedAt)) : undefined}
        trailing={<CheckResultPill result={field.value} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {zCheckResult.options.map(result => (
              <SelectableRow
                key={result}
                title={t(`papers.results.${result}`)}
                isSelected={result === field.value}
                onPress={() => {
                  field.onChange(result);
                  setIsSheetOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
