import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { describeCellError } from './InvalidRowCard';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/ui/Text';
import { useZodForm } from '../../hooks/useZodForm';
import type { CellCorrection, ImportField, InvalidRow } from '../../services/generated/api';
import { zCellCorrection } from '../../services/generated/zod.gen';
import { joinDetails } from '../../utils/formatting';

const correctionSchema = z.record(z.string(), zCellCorrection.shape.value);

const INPUT_PROPS: Partial<Record<ImportField, TextInputProps>> = {
  customer_name: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  registration_number: { autoCapitalize: 'characters', autoCorrect: false },
  address: { multiline: true },
  notes: { multiline: true },
};

interface CorrectionSheetProps {
  row: InvalidRow;
  onSave(corrections: CellCorrection[]): Promise<void>;
  onClose(): void;
}

/** Renders a field for each error of `row`. The server checks the values, and `row` then has the new errors. */
export function CorrectionSheet({ row, onSave, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation();
  const { rowNumber, customerName, errors } = row;
  const { control, formState, handleSubmit, setError } = useZodForm(
    correctionSchema,
    // A phone's columns are joined by line breaks, which its input would drop.
    Object.fromEntries(
      errors.map(({ field, value }) => [field, field === 'phone' ? value.replaceAll('\n', ', ') : value]),
    ),
  );

  useEffect(() => {
    if (!formState.isSubmitting) {
      errors.forEach(error => setError(error.field, { message: describeCellError(error) }));
    }
  }, [errors, formState.isSubmitting, setError]);

  const submitForm = handleSubmit(values =>
    onSave(errors.map(({ field }) => ({ rowNumber, field, value: values[field] ?? '' }))),
  );

  return (
    <FormSheet
      title={t('leadImport.correction.title', { rowNumber })}
      submitLabel={t('common.save')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="neutral">{joinDetails(customerName, t('leadImport.correction.hint'))}</Text>
      {errors.map(({ field }) => (
        <TextField
          key={field}
          control={control}
          name={field}
          label={t(`leadImport.fields.${field}`)}
          {...INPUT_PROPS[field]}
        />
      ))}
    </FormSheet>
  );
}
