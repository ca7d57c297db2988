import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberPlate } from '../../components/NumberPlate';
import { LeadStatusPill } from '../../components/leads/LeadStatusPill';
import { Card } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { Pill } from '../../components/ui/Pill';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { MatchedRecord, ValidRow } from '../../services/generated/api';
import { formatDate } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';

interface RowHeadingProps {
  row: Pick<MatchedRecord, 'customerName' | 'rowNumber'>;
  subtitle?: string;
  /** Replaces the row number. */
  badge?: ReactNode;
}

export function RowHeading({ row: { customerName, rowNumber }, subtitle, badge }: RowHeadingProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="bodyStrong" color={customerName ? 'text' : 'neutral'}>
          {customerName || t('leadImport.rows.noName')}
        </Text>
        {subtitle ? (
          <Text variant="small" color="neutral">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {badge || <Pill tone="neutral" label={t('leadImport.rows.row', { rowNumber })} />}
    </Row>
  );
}

/** Renders the customer and the vehicle of a row, or of the lead that a row matches. */
export function RowSubject({ row, extraDetails }: { row: MatchedRecord; extraDetails?: string }) {
  return (
    <>
      <RowHeading
        row={row}
        subtitle={joinDetails(row.make, row.model, row.year, extraDetails)}
        badge={row.rowNumber === null && <LeadStatusPill status={row.status} />}
      />
      <SplitRow>
        <IconLabel icon="call-outline" label={row.phones.join(', ')} />
        <NumberPlate registrationNumber={row.registrationNumber} />
      </SplitRow>
    </>
  );
}

export function RowCard({ row, children }: { row: ValidRow; children?: ReactNode }) {
  const { t } = useTranslation();
  const { address, category, fuel, inquiryDate, ownerName, quotedPricePaise, status } = row;
  const inquiryDetails = joinDetails(
    inquiryDate && formatDate(parseISO(inquiryDate), 'dayMonthYear'),
    quotedPricePaise && t('leadImport.rows.quote', { amount: formatMoney(quotedPricePaise) }),
    ownerName,
  );
  return (
    <Card>
      <RowSubject
        row={row}
        extraDetails={joinDetails(
          fuel && t(`leads.fuels.${fuel}`),
          category && t(`leads.categories.${category}`),
        )}
      />
      {address ? <IconLabel icon="location-outline" label={address} /> : null}
      {inquiryDetails || status !== 'new' ? (
        <SplitRow>
          {inquiryDetails ? <IconLabel icon="reader-outline" label={inquiryDetails} /> : null}
          {status !== 'new' && <LeadStatusPill status={status} />}
        </SplitRow>
      ) : null}
      {children}
    </Card>
  );
}
