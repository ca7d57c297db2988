import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { describeCertificate } from '../../components/compliance/describeCertificate';
import { Text } from '../../components/ui/Text';
import { LabelledValue } from '../../components/vehicles/LabelledValue';
import type { OrderRecordDetail, PaperChangeDetail } from '../../services/generated/api';
import { zCheckResult, zPaper, zRegisterCheck, zSellerType } from '../../services/generated/zod.gen';

function formatLabel({ field }: PaperChangeDetail, t: TFunction): string {
  if (field === 'seller_type' || field === 'registered_owner_name') {
    return t(field === 'seller_type' ? 'papers.seller' : 'papers.registeredOwner');
  }
  const check = zRegisterCheck.safeParse(field).data;
  return check ? t(`papers.checks.${check}`) : t(`papers.names.${zPaper.parse(field)}`);
}

function formatValue(
  { field }: PaperChangeDetail,
  value: PaperChangeDetail['newValue'],
  t: TFunction,
): string {
  if (typeof value === 'boolean') {
    return t(value ? 'papers.ready' : 'papers.notReady');
  }
  if (!value || field === 'registered_owner_name') {
    return value || t('orders.history.emptyValue');
  }
  return field === 'seller_type'
    ? t(`papers.sellers.${zSellerType.parse(value)}`)
    : t(`papers.results.${zCheckResult.parse(value)}`);
}

/** Renders the values of a change of papers, of a certificate's details or of a waiver. */
export function FileRecordDetails({ record }: { record: OrderRecordDetail }) {
  const { t } = useTranslation();
  const { paperChanges = [], certificateKind, issueDate, copyMediaId, missingRecord } = record;
  return (
    <>
      {paperChanges.map(change => (
        <LabelledValue
          key={change.field}
          label={formatLabel(change, t)}
          value={`${formatValue(change, change.oldValue, t)} → ${formatValue(change, change.newValue, t)}`}
        />
      ))}
      {certificateKind && (
        <LabelledValue
          label={t(`compliance.certificates.names.${certificateKind}`)}
          value={describeCertificate(Boolean(copyMediaId), issueDate, t)}
        />
      )}
      {missingRecord && <Text variant="smallStrong">{t(`compliance.records.${missingRecord}`)}</Text>}
    </>
  );
}
