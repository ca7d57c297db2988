import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '../../hooks/useSearch';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { DuplicateMatch } from '../../services/generated/api';
import { useFindDuplicateLeadsQuery } from '../../services/leadsApi';
import { joinDetails } from '../../utils/formatting';
import { Notice } from '../ui/Notice';

interface DuplicateWarningProps {
  field: DuplicateMatch['matchedField'];
  value?: string;
  editedLeadId?: string;
}

/** Renders the leads that match `value`. It never blocks saving, so a failed lookup renders nothing. */
export function DuplicateWarning({ field, value = '', editedLeadId }: DuplicateWarningProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [debouncedValue] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  const { currentData: matches } = useFindDuplicateLeadsQuery(
    { [field]: debouncedValue, excludeLeadId: editedLeadId },
    { skip: !debouncedValue },
  );
  if (!matches?.[0]) {
    return null;
  }
  const { lead, vehicleId, ownerName } = matches[0];

  const vehicleLink = vehicleId && {
    label: t('leads.duplicate.openVehicle'),
    onPress: () => navigation.push('VehicleDetail', { vehicleId }),
  };
  const leadLink = lead && {
    label: t('leads.duplicate.openLead'),
    onPress: () => navigation.push('LeadDetail', { leadId: lead.id }),
  };
  return (
    <Notice
      isAnnounced
      tone="warning"
      icon="warning"
      title={t(`leads.duplicate.${vehicleId ? 'vehicle' : field}`)}
      message={
        lead
          ? joinDetails(lead.customerName, t(`leads.statuses.${lead.status}`))
          : t('leads.duplicate.ownedBy', { name: ownerName })
      }
      link={vehicleLink || leadLink || undefined}
    />
  );
}
