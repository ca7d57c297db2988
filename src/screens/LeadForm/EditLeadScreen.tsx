import { useTranslation } from 'react-i18next';

import { LeadForm } from './LeadForm';
import { buildLeadFormValues } from './leadSchema';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useGetLeadQuery, useUpdateLeadMutation } from '../../services/leadsApi';
import type { StackScreenProps } from '../../types/navigation';

export function EditLeadScreen({ route }: StackScreenProps<'EditLead'>) {
  const { t } = useTranslation();
  const { leadId } = route.params;
  const leadQuery = useGetLeadQuery({ leadId });
  const [updateLead] = useUpdateLeadMutation();
  const awaitMutation = useAwaitMutation();
  const title = t('leads.form.editTitle');
  return (
    <QueryScreen title={title} errorTitle={t('leads.detail.errorTitle')} query={leadQuery}>
      {lead => (
        <LeadForm
          title={title}
          defaultValues={buildLeadFormValues(lead)}
          lead={lead}
          onSave={(_fields, leadChanges) =>
            awaitMutation(updateLead({ leadId, leadChanges }), t('leads.form.saved'))
          }
        />
      )}
    </QueryScreen>
  );
}
