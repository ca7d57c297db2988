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

/** Renders nothing for a customer with one vehicle, whose lead's menu can add another. */
export function OtherVehicles({ lead }: { lead: LeadDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (lead.otherLeads.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('leads.detail.otherLeads')} />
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
