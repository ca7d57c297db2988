import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '../../components/form/ChoiceField';
import { FormSheet } from '../../components/form/FormSheet';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useZodForm } from '../../hooks/useZodForm';
import type { ImportPreview, StatusChoice } from '../../services/generated/api';
import { zLeadStatus, zStatusChoice } from '../../services/generated/zod.gen';
import { formatCount } from '../../utils/formatting';

const statusesSchema = z.object({ choices: z.array(zStatusChoice) });

interface StatusesSheetProps {
  choices: StatusChoice[];
  /** Resolves to whether the choices were applied. */
  onSave(choices: StatusChoice[]): Promise<boolean>;
  onClose(): void;
}

function StatusesSheet({ choices, onSave, onClose }: StatusesSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(statusesSchema, { choices });
  const options = zLeadStatus.options.map(value => ({ value, label: t(`leads.statuses.${value}`) }));

  const submitForm = handleSubmit(async values => {
    if (await onSave(values.choices)) {
      onClose();
    }
  });

  return (
    <FormSheet
      title={t('leadImport.statuses.sheetTitle')}
      submitLabel={t('common.save')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="neutral">{t('leadImport.statuses.hint')}</Text>
      {choices.map(({ text }, index) => (
        <ChoiceField
          key={text}
          control={control}
          name={`choices.${index}.status`}
          label={text}
          options={options}
        />
      ))}
    </FormSheet>
  );
}

interface UnrecognizedValuesProps {
  preview: ImportPreview;
  statusChoices?: StatusChoice[];
  onChooseStatuses: StatusesSheetProps['onSave'];
}

/** Renders notices about the cells that the server could not read, and lets the user explain the statuses. */
export function UnrecognizedValues({ preview, statusChoices, onChooseStatuses }: UnrecognizedValuesProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { unknownStatuses, unrecognizedCells } = preview;
  const findSamples = (field: string) =>
    unrecognizedCells.find(cells => cells.field === field)?.sampleValues.join(', ');
  const [statusSamples, ownerSamples] = [findSamples('status'), findSamples('owner')];
  const otherLines = unrecognizedCells
    .filter(({ field }) => field !== 'status' && field !== 'owner')
    .map(({ field, rowCount, sampleValues }) =>
      t('leadImport.unrecognized.line', {
        field: t(`leadImport.fields.${field}`),
        values: sampleValues.join(', '),
        rows: t('leadImport.columns.rowCount', formatCount(rowCount)),
      }),
    );

  return (
    <>
      {unknownStatuses.length > 0 && (
        <Notice
          tone={statusSamples ? 'warning' : 'neutral'}
          icon="flag"
          title={t(statusSamples ? 'leadImport.statuses.unknownTitle' : 'leadImport.statuses.title')}
          message={statusSamples}
          link={{ label: t('leadImport.statuses.choose'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {ownerSamples ? (
        <Notice
          tone="info"
          icon="people"
          title={t('leadImport.unrecognized.owners')}
          message={ownerSamples}
        />
      ) : null}
      {otherLines.length > 0 && (
        <Notice
          tone="info"
          icon="information-circle"
          title={t('leadImport.unrecognized.title')}
          message={otherLines.join('\n')}
        />
      )}
      {isSheetOpen && (
        <StatusesSheet
          choices={unknownStatuses.map(
            text => statusChoices?.find(choice => choice.text === text) ?? { text, status: 'new' },
          )}
          onSave={onChooseStatuses}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
