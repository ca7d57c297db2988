import { useTranslation } from 'react-i18next';

import { PlateRow } from '../../components/SubjectCard';
import { FollowUpLabel } from '../../components/leads/FollowUpLabel';
import { Card, Divider } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconLabel } from '../../components/ui/IconLabel';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import type { LeadDetail } from '../../services/generated/api';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';

const UNPARSED_FIELDS = [
  'unparsedPhone',
  'unparsedRegistrationNumber',
  'unparsedYear',
  'unparsedFuel',
  'unparsedSource',
] as const;

export function LeadSummaryCard({ lead, onCall }: { lead: LeadDetail; onCall?(phone: string): void }) {
  const { t } = useTranslation();
  const { secondPhone } = lead;
  const unparsedLines = UNPARSED_FIELDS.filter(field => lead[field]).map(field =>
    t(`leads.unparsedCells.${field}`, { value: lead[field] }),
  );
  return (
    <Card>
      <PlateRow
        title={formatMakeAndModel(lead) || t('leads.noMakeOrModel')}
        subtitle={joinDetails(lead.year, lead.fuel && t(`leads.fuels.${lead.fuel}`))}
        registrationNumber={lead.registrationNumber}
      />
      <SplitRow>
        {lead.quotedPricePaise !== null && (
          <IconLabel
            icon="wallet-outline"
            color="text"
            label={t('payments.quoted', { amount: formatMoney(lead.quotedPricePaise) })}
          />
        )}
        <IconLabel
          icon="enter-outline"
          label={t('leads.source', { source: t(`leads.sources.${lead.source}`) })}
        />
      </SplitRow>
      {secondPhone && onCall ? (
        <Row gap="sm">
          <Column fill>
            <IconLabel
              icon="call-outline"
              label={`${t('leads.form.secondPhone')}\n${lead.formattedSecondPhone}`}
            />
          </Column>
          <IconButton
            variant="secondary"
            icon="call"
            label={t('leads.detail.callSecondPhone')}
            onPress={() => onCall(secondPhone)}
          />
        </Row>
      ) : null}
      {lead.address ? <IconLabel icon="location-outline" label={lead.address} /> : null}
      {lead.notes ? <IconLabel icon="document-text-outline" label={lead.notes} /> : null}
      {unparsedLines.length > 0 && <IconLabel icon="grid-outline" label={unparsedLines.join('\n')} />}
      <Divider />
      <SplitRow>
        <FollowUpLabel withPrefix lead={lead} />
        <IconLabel icon="person-outline" label={lead.owner.name} />
      </SplitRow>
    </Card>
  );
}
