import { useTranslation } from 'react-i18next';

import { LeadForm } from './LeadForm';
import { buildLeadFormValues } from './leadSchema';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { StackScreenProps } from '../../types/navigation';

export function NewLeadScreen({ route }: StackScreenProps<'NewLead'>) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return (
    <LeadForm
      title={t('leads.form.newTitle')}
      defaultValues={{ ...buildLeadFormValues(), phone: route.params?.phone ?? '' }}
      onSave={fields => submitWrite({ type: 'createLead', body: fields }, t('leads.form.added'))}
    />
  );
}
