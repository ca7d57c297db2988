import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { StageFormOptions } from './useDraftForm';
import { MissingRecordsCard } from '../../components/compliance/MissingRecordsCard';
import { MediaGrid } from '../../components/media/MediaGrid';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { EVIDENCE_COLUMN_COUNT } from '../../components/vehicles/StageEntryDetails';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Balance, VehicleDetail } from '../../services/generated/api';
import { formatMoney } from '../../utils/money';

/** Renders the photos against which the owner's name and the chassis and engine numbers are verified. */
function RegistrationDocumentCard({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const photos = vehicle.evidence
    .flatMap(({ media }) => media)
    .filter(({ category }) => category === 'registration_document');
  return (
    photos.length > 0 && (
      <Card>
        <Text role="heading" variant="bodyStrong">
          {t(vehicle.subject.isUnregistered ? 'media.invoice' : 'stages.collectedDocument')}
        </Text>
        <MediaGrid items={photos} columnCount={EVIDENCE_COLUMN_COUNT} />
      </Card>
    )
  );
}

function describeUnpaidBalance({ duePaise, paidPaise }: Balance, t: TFunction) {
  if (duePaise !== null) {
    return { title: t('stages.confirmation.amountDue', { amount: formatMoney(duePaise) }) };
  }
  return {
    title:
      paidPaise > 0
        ? t('stages.confirmation.noPrice', { amount: formatMoney(paidPaise) })
        : t('stages.confirmation.nothingPaid'),
    message: t('stages.confirmation.leavesUnpaid'),
  };
}

function ClosingNotices({ vehicle }: { vehicle: VehicleDetail }) {
  const { id: vehicleId, balance, missingRecords = [] } = vehicle;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      {balance?.isUnpaid ? (
        <Notice
          tone="warning"
          icon="wallet"
          {...describeUnpaidBalance(balance, t)}
          link={{ label: t('payments.title'), onPress: () => navigation.navigate('Payments', { vehicleId }) }}
        />
      ) : null}
      {missingRecords.length > 0 ? (
        <Notice
          tone="warning"
          icon="document-text"
          title={t('compliance.closingTitle', { count: missingRecords.length })}
          message={t('compliance.closingMessage')}
        />
      ) : (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t('stages.confirmation.title')}
          message={t('stages.confirmation.message')}
        />
      )}
      <MissingRecordsCard vehicle={vehicle} />
    </>
  );
}

export function StageIntroduction({ vehicle, definition, mode }: StageFormOptions) {
  const { t } = useTranslation();
  if (mode === 'correction') {
    return <Notice tone="info" icon="information-circle" title={t('vehicles.correction.notice')} />;
  }
  const { fuel } = vehicle.subject;
  if (definition.stage === 'depolluted' && vehicle.hasGasCylinder && fuel) {
    return (
      <Notice
        tone="danger"
        icon="flame"
        title={t('stages.gas.title', { fuel: t(`leads.fuels.${fuel}`) })}
        message={t('stages.gas.message')}
      />
    );
  }
  if (definition.stage === 'documents_verified') {
    return <RegistrationDocumentCard vehicle={vehicle} />;
  }
  return definition.stage === 'closed' ? <ClosingNotices vehicle={vehicle} /> : null;
}
