import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { LeadForm } from './LeadForm';
import { EMPTY_LEAD_VALUES, type LeadFields } from './leadSchema';
import { addToastAction } from '../../components/ui/toastRouting';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useFormWrite } from '../../hooks/useFormWrite';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import { useGetLeadQuery, useUpdateLeadMutation } from '../../services/leadsApi';
import type { StackScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/formatting';

export function NewLeadScreen({ navigation, route }: StackScreenProps<'NewLead'>) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [updateLead] = useUpdateLeadMutation();
  const { id: leadId, savedId, submitFormWrite, sendLater } = useFormWrite();
  const { currentData: savedLead } = useGetLeadQuery(savedId ? { leadId: savedId } : skipToken);
  const summary =
    savedLead && joinDetails(savedLead.customerName, savedLead.formattedPhone, savedLead.registrationNumber);

  async function createLead(fields: LeadFields): Promise<SubmitResult> {
    const result = await submitFormWrite({ type: 'createLead', body: fields }, t('leads.form.added'));
    if (result.status !== 'rejected') {
      addToastAction({
        label: t('leads.form.open'),
        onPress: () => navigation.navigate('LeadDetail', { leadId }),
      });
    }
    return result;
  }

  function saveLead(fields: LeadFields, leadChanges: Partial<LeadFields>): Promise<SubmitResult> {
    if (!savedId) {
      return createLead(fields);
    }
    return awaitMutation(updateLead({ leadId: savedId, leadChanges }), t('leads.form.saved'));
  }

  return (
    <LeadForm
      title={t('leads.form.newTitle')}
      defaultValues={{ ...EMPTY_LEAD_VALUES, phone: route.params?.phone ?? '', ...route.params?.customer }}
      earlierAttempt={savedId ? { summary } : undefined}
      sendLater={sendLater}
      onSave={saveLead}
    />
  );
}
