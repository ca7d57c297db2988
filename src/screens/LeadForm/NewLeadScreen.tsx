import { useTranslation } from 'react-i18next';

import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { LeadForm } from './LeadForm';

export function NewLeadScreen() {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return (
    <LeadForm
      title={t('leads.form.newTitle')}
      onSave={fields => submitWrite({ type: 'createLead', body: fields }, t('leads.form.added'))}
    />
  );
}
