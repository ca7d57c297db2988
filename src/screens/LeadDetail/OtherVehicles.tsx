import { useTranslation } from 'react-i18next';

import { LeadCard } from '../../components/leads/LeadCard';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { LeadDetail } from '../../services/generated/api';
import type { CustomerValues } from '../../types/navigation';

export function copyCustomer(lead: LeadDetail): CustomerValues {
  const { customerName, address, source } = lead;
  return {
    customerName,
    address,
    source,
    phone: lead.formattedPhone,
    secondPhone: lead.formattedSecondPhone ?? '',
  };
}

export function OtherVehicles({ lead }: { lead: LeadDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      {lead.otherLeads.length > 0 && <SectionTitle title={t('leads.detail.otherLeads')} />}
      {lead.otherLeads.map(otherLead => (
        <LeadCard key={otherLead.id} lead={otherLead} />
      ))}
      <Button
        variant="plain"
        icon="add-circle-outline"
        label={t('leads.detail.addVehicle')}
        onPress={() => navigation.push('NewLead', { customer: copyCustomer(lead) })}
      />
    </>
  );
}
