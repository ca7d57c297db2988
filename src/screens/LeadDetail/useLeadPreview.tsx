import { CustomerHeaderPreview } from '../../components/CustomerHeader';
import { PlateRow } from '../../components/SubjectCard';
import type { Preview } from '../../components/layout/QueryScreen';
import { FollowUpLabel } from '../../components/leads/FollowUpLabel';
import { LeadStatusPill } from '../../components/leads/LeadStatusPill';
import { Card } from '../../components/ui/Card';
import { useAppSelector } from '../../redux/hooks';
import { selectListedLead } from '../../redux/listedRows';
import { formatVehicleDescription } from '../../utils/formatting';

export function useLeadPreview(leadId: string, isLoaded: boolean): Preview | undefined {
  const lead = useAppSelector(state => (isLoaded ? undefined : selectListedLead(state, leadId)));
  if (!lead || lead.erasedAt) {
    return undefined;
  }
  const description = formatVehicleDescription(lead);
  return {
    header: (
      <CustomerHeaderPreview name={lead.customerName} statusPill={<LeadStatusPill status={lead.status} />} />
    ),
    body: (
      <Card>
        {description || lead.registrationNumber ? (
          <PlateRow title={description} subtitle="" registrationNumber={lead.registrationNumber} />
        ) : null}
        <FollowUpLabel withPrefix lead={lead} />
      </Card>
    ),
  };
}
