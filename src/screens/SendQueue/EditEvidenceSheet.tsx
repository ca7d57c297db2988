import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Field } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { MediaGrid } from '../../components/media/MediaGrid';
import { useZodForm } from '../../hooks/useZodForm';
import type { QueueableWrite } from '../../redux/sendQueue/writeDefinitions';
import { zEvidenceAdditionCreate } from '../../services/generated/zod.gen';
import type { Attachment } from '../../services/mediaUpload';

const COLUMN_COUNT = 4;

const evidenceSchema = zEvidenceAdditionCreate
  .pick({ note: true })
  .extend({ attachments: z.array(z.custom<Attachment>()) });

type EvidenceWrite = QueueableWrite<'addEvidence'>;

interface EditEvidenceSheetProps {
  write: EvidenceWrite;
  onSubmit(write: EvidenceWrite): Promise<unknown>;
  onClose(): void;
}

export function EditEvidenceSheet({ write, onSubmit, onClose }: EditEvidenceSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(evidenceSchema, {
    attachments: write.attachments,
    note: write.body.note ?? '',
  });
  const { field } = useController({ control, name: 'attachments' });
  const removeFile = ({ id }: Attachment) => field.onChange(field.value.filter(file => file.id !== id));

  return (
    <FormSheet
      title={t('queue.evidence.title')}
      submitLabel={t('common.save')}
      formState={formState}
      onSubmit={handleSubmit(({ attachments, note }) =>
        onSubmit({ ...write, attachments, body: { ...write.body, note } }),
      )}
      onClose={onClose}
    >
      <Field label={t(`stages.names.${write.body.stage}`)}>
        <MediaGrid
          items={field.value}
          columnCount={COLUMN_COUNT}
          // The server requires one file.
          onRemove={field.value.length > 1 ? removeFile : undefined}
        />
      </Field>
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        isOptional
        placeholder={t('forms.examples.stageNote')}
        multiline
      />
    </FormSheet>
  );
}
