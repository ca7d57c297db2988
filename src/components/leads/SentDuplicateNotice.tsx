import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { commitChanges } from '../../redux/sendQueue/commitChanges';
import { removeUncheckedLead } from '../../redux/sendQueue/unsentWork';
import { selectUnsentWork } from '../../redux/sendQueue/unsentWorkSlice';
import { useFindDuplicateLeadsQuery, useGetLeadQuery } from '../../services/leadsApi';
import { joinDetails } from '../../utils/formatting';
import { isUnavailable } from '../layout/QueryFallback';
import { Notice } from '../ui/Notice';

function DuplicateCheck({ leadId, style }: { leadId: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { id: userId } = useProfile();
  const leadQuery = useGetLeadQuery({ leadId });
  const lead = leadQuery.currentData;
  const { currentData: matches } = useFindDuplicateLeadsQuery(
    lead
      ? { phone: lead.phone, registrationNumber: lead.registrationNumber ?? '', excludeLeadId: leadId }
      : skipToken,
  );
  const finishCheck = useCallback(
    () => dispatch(commitChanges(userId, work => removeUncheckedLead(work, leadId))),
    [dispatch, leadId, userId],
  );

  const hasNoDuplicate = matches?.length === 0 || isUnavailable(leadQuery);
  useEffect(() => {
    if (hasNoDuplicate) {
      finishCheck();
    }
  }, [finishCheck, hasNoDuplicate]);

  const match = matches?.[0];
  if (!lead || !match) {
    return null;
  }
  return (
    <View style={style}>
      <Notice
        tone="warning"
        icon="warning"
        title={t('offline.duplicate.title', { name: lead.customerName })}
        message={joinDetails(
          t(`leads.duplicate.${match.vehicleId ? 'vehicle' : match.matchedField}`),
          t('leads.duplicate.ownedBy', { name: match.ownerName }),
        )}
        link={{
          label: t('leads.duplicate.openLead'),
          onPress: () => {
            finishCheck();
            navigation.navigate('LeadDetail', { leadId: match.lead?.id ?? leadId });
          },
        }}
      />
    </View>
  );
}

/** Checks each lead that was added offline once it is sent, and warns of a duplicate until it is opened. */
export function SentDuplicateNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const leadId = useAppSelector(state => selectUnsentWork(state).uncheckedLeadIds?.[0]);
  return leadId ? <DuplicateCheck key={leadId} leadId={leadId} style={style} /> : null;
}
