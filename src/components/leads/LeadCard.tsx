import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FollowUpLabel } from './FollowUpLabel';
import { LEAD_STATUS_TONES, LeadStatusPill } from './LeadStatusPill';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { LeadListItem } from '../../services/generated/api';
import { createStylesHook, sizes, spacing } from '../../theme';
import { formatCustomerName } from '../../utils/formatNames';
import { formatVehicleDescription } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';
import { NumberPlate } from '../NumberPlate';
import type { CallCustomer } from '../interactions/useCustomerCall';
import { Avatar } from '../ui/Avatar';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconLabel } from '../ui/IconLabel';
import { Column, Row, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function LastOutcomeLabel({ lead: { lastOutcome, lastOutcomeAt } }: { lead: LeadListItem }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const label =
    lastOutcome && lastOutcomeAt
      ? t('leads.lastOutcome', {
          outcome: t(`interactions.outcomes.${lastOutcome}`),
          duration: dates.formatElapsed(lastOutcomeAt),
        })
      : t('leads.noContact');
  return <IconLabel icon="call-outline" label={label} />;
}

interface LeadCardContentProps {
  lead: LeadListItem;
  leading: ReactNode;
  /** Leaves room for a button in the top right corner. */
  hasButton?: boolean;
  children?: ReactNode;
}

function LeadCardContent({ lead, leading, hasButton, children }: LeadCardContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Row gap="md" style={hasButton && styles.besideButton}>
        {leading}
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {formatCustomerName(lead, t)}
          </Text>
          <Text variant="small" color="neutral" numberOfLines={1}>
            {formatVehicleDescription(lead) ||
              t('leads.source', { source: t(`leads.sources.${lead.source}`) })}
          </Text>
        </Column>
      </Row>
      <SplitRow>
        <Row gap="sm" style={styles.badges}>
          <LeadStatusPill status={lead.status} isErased={Boolean(lead.erasedAt)} />
          <NumberPlate registrationNumber={lead.registrationNumber} />
        </Row>
        {lead.quotedPricePaise !== null && (
          <Text variant="smallStrong">{formatMoney(lead.quotedPricePaise)}</Text>
        )}
      </SplitRow>
      {children}
      <Divider />
      <Column gap="xs">
        {(lead.lastOutcome || !lead.resolvedAt) && <LastOutcomeLabel lead={lead} />}
        <SplitRow>
          <FollowUpLabel lead={lead} />
          <IconLabel icon="person-outline" label={lead.owner.name} />
        </SplitRow>
      </Column>
    </>
  );
}

interface LeadCardProps {
  lead: LeadListItem;
  /** Adds a call button. */
  onCall?: CallCustomer;
  children?: ReactNode;
}

export const LeadCard = memo(function LeadCardView({ lead, onCall, children }: LeadCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const canCall = onCall && !lead.erasedAt;
  return (
    <View>
      <Card onPress={() => navigation.push('LeadDetail', { leadId: lead.id })} style={styles.card}>
        <LeadCardContent
          lead={lead}
          leading={<Avatar name={formatCustomerName(lead, t)} tone={LEAD_STATUS_TONES[lead.status]} />}
          hasButton={canCall}
        >
          {children}
        </LeadCardContent>
      </Card>
      {canCall && (
        <View style={styles.button}>
          <IconButton
            variant="secondary"
            icon="call"
            label={t('home.callCustomer', { name: lead.customerName })}
            onPress={() => onCall(lead.phone, { leadId: lead.id, isLeadOpen: lead.resolvedAt === null })}
          />
        </View>
      )}
    </View>
  );
});

interface SelectableLeadCardProps {
  lead: LeadListItem;
  isSelected: boolean;
  onToggle(): void;
}

export function SelectableLeadCard({ lead, isSelected, onToggle }: SelectableLeadCardProps) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <LeadCardContent
          lead={lead}
          leading={
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size={26}
              color={isSelected ? 'primary' : 'neutral'}
            />
          }
        />
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  selectedCard: { borderColor: colors.primary },
  badges: { flexShrink: 1, flexWrap: 'wrap' },
  besideButton: { marginRight: sizes.touchTarget + spacing.sm },
  button: { position: 'absolute', top: spacing.md, right: spacing.lg },
}));
