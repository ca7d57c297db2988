import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type LeadFormValues, leadSchema } from './leadSchema';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { DuplicateWarning } from '../../components/leads/DuplicateWarning';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { MutationResult } from '../../hooks/useAwaitMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import type { WriteResult } from '../../redux/writes/types';
import type { LeadFields } from '../../services/generated/api';
import { zFuel, zLeadSource } from '../../services/generated/zod.gen';

interface LeadFormProps {
  title: string;
  defaultValues: LeadFormValues;
  editedLeadId?: string;
  onSave(fields: LeadFields): Promise<WriteResult | MutationResult>;
}

export function LeadForm({ title, defaultValues, editedLeadId, onSave }: LeadFormProps) {
  const { t } = useTranslation();
  const { permissions } = useProfile();
  const navigation = useStackNavigation();
  const { control, formState, handleSubmit, setError, setFocus, watch } = useZodForm(
    leadSchema,
    defaultValues,
  );
  const discardGuard = useDiscardGuard(formState.isDirty || formState.isSubmitting);
  const { dirtyFields } = formState;
  const isNewLead = editedLeadId === undefined;
  const optionalLabel = (
    <Text variant="small" color="neutral">
      {t('common.optional')}
    </Text>
  );

  const submitForm = handleSubmit(async fields => {
    const result = await onSave(fields);
    if (result.status !== 'rejected') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      setFieldError(setError, result.error, {
        invalid_phone: 'phone',
        registration_locked: 'registrationNumber',
      });
    }
  });

  return (
    <FormScreen
      title={title}
      submitLabel={t('leads.form.save')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <SectionTitle title={t('leads.form.customerSection')} />
      {/* Autofill is off in this form, because it would offer the staff member's own details. */}
      <TextField
        control={control}
        name="phone"
        label={t('leads.form.phone')}
        inputMode="tel"
        autoComplete="off"
        autoFocus={isNewLead && defaultValues.phone === ''}
        onNext={() => setFocus('customerName')}
      />
      {(isNewLead || dirtyFields.phone) && (
        <DuplicateWarning field="phone" value={watch('phone')} editedLeadId={editedLeadId} />
      )}
      <TextField
        control={control}
        name="customerName"
        label={t('leads.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={isNewLead && defaultValues.phone !== ''}
        onNext={() => setFocus('registrationNumber')}
      />
      <ChoiceField
        control={control}
        name="source"
        label={t('leads.form.source')}
        options={zLeadSource.options.map(value => ({ value, label: t(`leads.sources.${value}`) }))}
      />

      <SectionTitle title={t('leads.form.vehicleSection')} action={optionalLabel} />
      <TextField
        control={control}
        name="registrationNumber"
        label={t('leads.form.registration')}
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => setFocus('make')}
      />
      {(isNewLead || dirtyFields.registrationNumber) && (
        <DuplicateWarning
          field="registrationNumber"
          value={watch('registrationNumber')}
          editedLeadId={editedLeadId}
        />
      )}
      <Row gap="md" style={styles.fieldPair}>
        <Column fill>
          <TextField
            control={control}
            name="make"
            label={t('leads.form.make')}
            autoCapitalize="words"
            onNext={() => setFocus('model')}
          />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name="model"
            label={t('leads.form.model')}
            autoCapitalize="words"
            onNext={() => setFocus('year')}
          />
        </Column>
      </Row>
      <TextField
        control={control}
        name="year"
        label={t('leads.form.year')}
        inputMode="numeric"
        maxLength={4}
        onNext={() => setFocus(permissions.canViewQuotes ? 'quotedPricePaise' : 'address')}
      />
      <ChoiceField
        isClearable
        control={control}
        name="fuel"
        label={t('leads.form.fuel')}
        options={zFuel.options.map(value => ({ value, label: t(`leads.fuels.${value}`) }))}
      />
      {permissions.canViewQuotes && (
        <TextField
          control={control}
          name="quotedPricePaise"
          label={t('payments.quotedPrice')}
          inputMode="decimal"
          selectTextOnFocus
          onNext={() => setFocus('address')}
        />
      )}

      <SectionTitle title={t('leads.form.otherSection')} action={optionalLabel} />
      <TextField
        control={control}
        name="address"
        label={t('leads.form.address')}
        autoCapitalize="words"
        autoComplete="off"
        multiline
      />
      <TextField control={control} name="notes" label={t('leads.form.notes')} multiline />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fieldPair: { alignItems: 'flex-start' },
});
