import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useNeedsSavedData, useSavedLeads } from '../../hooks/useSavedLists';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/useSearch';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useUnsentLeads } from '../../hooks/useUnsentDetails';
import { findDuplicate } from '../../redux/offlineCache/listFilters';
import type { DuplicateMatch } from '../../services/generated/api';
import { useFindDuplicateLeadsQuery } from '../../services/leadsApi';
import { joinDetails } from '../../utils/formatting';
import { Notice } from '../ui/Notice';

interface DuplicateWarningProps {
  field: DuplicateMatch['matchedField'];
  value?: string;
  editedLeadId?: string;
}

/** Renders the leads that match `value`. Without the server's answer, it searches the saved and unsent leads. */
export function DuplicateWarning({ field, value = '', editedLeadId }: DuplicateWarningProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [debouncedValue] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  const query = useFindDuplicateLeadsQuery(
    { [field]: debouncedValue, excludeLeadId: editedLeadId },
    { skip: !debouncedValue },
  );
  // The lead that this form queues must not match itself while the form closes.
  const [unsentLeads] = useState(useUnsentLeads());
  const savedLeads = useSavedLeads(useNeedsSavedData(query));
  const localLeads = [...unsentLeads, ...savedLeads].filter(({ id }) => id !== editedLeadId);
  const match = query.currentData?.[0] ?? findDuplicate(localLeads, field, debouncedValue);
  if (!match) {
    return null;
  }
  const { lead, vehicleId, ownerName } = match;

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
