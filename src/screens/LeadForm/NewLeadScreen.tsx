import { useTranslation } from 'react-i18next';

import { LeadForm } from './LeadForm';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';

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
