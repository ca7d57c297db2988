import { useTranslation } from 'react-i18next';

import { buildLeadMessageOffer } from './leadMessages';
import { MessageButton } from '../../components/messages/MessageButton';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { useProfile } from '../../hooks/useProfile';
import type { LeadDetail } from '../../services/generated/api';

/** Renders an open lead's buttons to quote, and to send the quote or follow a missed call. */
export function QuoteActions({ lead, onQuote }: { lead: LeadDetail; onQuote(): void }) {
  const { t } = useTranslation();
  const { canViewQuotes } = useProfile().permissions;
  const canQuote = lead.canEdit ? canViewQuotes : lead.fillableFields?.includes('quoted_price_paise');
  const hasMessage = Boolean(lead.quotedPricePaise) || lead.lastOutcome === 'no_answer';
  if (lead.resolvedAt || !(canQuote || hasMessage)) {
    return null;
  }
  return (
    <Row gap="sm">
      {canQuote && (
        <Button
          compact
          fill
          variant="secondary"
          icon="calculator-outline"
          label={t(lead.quotedPricePaise === null ? 'pricing.addQuote' : 'pricing.changeQuote')}
          onPress={onQuote}
        />
      )}
      {hasMessage && <MessageButton compact fill {...buildLeadMessageOffer(lead)} />}
    </Row>
  );
}
