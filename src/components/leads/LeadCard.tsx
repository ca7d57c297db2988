import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FollowUpLabel } from './FollowUpLabel';
import { LEAD_STATUS_TONES, LeadStatusPill } from './LeadStatusPill';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { LeadSummary } from '../../services/generated/api';
import { spacing } from '../../theme';
import { formatCustomerName } from '../../utils/formatNames';
import { formatVehicleDescription } from '../../utils/formatting';
import { NumberPlate } from '../NumberPlate';
import { Avatar } from '../ui/Avatar';
import { Card, Divider } from '../ui/Card';
import { Column, Row, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';

export function LeadCard({ lead }: { lead: LeadSummary }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasLargeText = useHasLargeText();
  const statusPill = <LeadStatusPill status={lead.status} />;
  const customerName = formatCustomerName(lead, t);
  return (
    <Card onPress={() => navigation.push('LeadDetail', { leadId: lead.id })}>
      <Row gap="md">
        <Avatar name={customerName} tone={LEAD_STATUS_TONES[lead.status]} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {customerName}
          </Text>
          <Text variant="small" color="neutral" numberOfLines={1}>
            {formatVehicleDescription(lead) ||
              t('leads.source', { source: t(`leads.sources.${lead.source}`) })}
          </Text>
          {hasLargeText && <Row style={styles.statusRow}>{statusPill}</Row>}
        </Column>
        {!hasLargeText && statusPill}
      </Row>
      <Divider />
      <SplitRow>
        {lead.registrationNumber ? (
          <NumberPlate registrationNumber={lead.registrationNumber} />
        ) : (
          <Text variant="small" color="neutral">
            {t('leads.noRegistration')}
          </Text>
        )}
        <FollowUpLabel lead={lead} />
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: { marginTop: spacing.xs },
});
