import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateSheet } from './CertificateSheet';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconRow, type MenuRowProps } from '../../components/ui/ListRow';
import { BalancePill } from '../../components/vehicles/BalancePill';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { VehicleDetail } from '../../services/generated/api';
import { joinDetails } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';

interface OrderRowProps extends Omit<MenuRowProps, 'trailing'> {
  pill?: ReactNode;
  canOpen: boolean;
}

function OrderRow({ pill, canOpen, onPress, ...rowProps }: OrderRowProps) {
  // Beside large text, the pill would leave too little width for a price.
  const hasLargeText = useHasLargeText();
  return (
    <IconRow
      {...rowProps}
      badge={hasLargeText && pill}
      trailing={
        <>
          {!hasLargeText && pill}
          {canOpen && <Icon name="chevron-forward" size={18} />}
        </>
      }
      onPress={canOpen ? onPress : undefined}
    />
  );
}

/** Renders the price if the user may see it, and the Certificate of Deposit if they may record it. */
export function OrderCard({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isCertificateSheetOpen, setIsCertificateSheetOpen] = useState(false);
  const { agreedPricePaise, balance, certificateNo, canRecordCertificate } = vehicle;
  const hasPrice = agreedPricePaise !== null;
  const showsPrice = hasPrice || balance !== null;
  const priceRecord = vehicle.orderRecords.filter(({ kind }) => kind.endsWith('_price')).at(-1);

  return (
    <>
      {(showsPrice || canRecordCertificate) && (
        <ListCard>
          {showsPrice && (
            <OrderRow
              icon="wallet-outline"
              title={hasPrice ? formatMoney(agreedPricePaise) : t('payments.noPrice')}
              subtitle={hasPrice ? t('payments.agreedPrice') : undefined}
              pill={balance && <BalancePill balance={balance} />}
              canOpen={balance !== null}
              onPress={() => navigation.navigate('Payments', { vehicleId: vehicle.id })}
            />
          )}
          {priceRecord && priceRecord.kind !== 'agreed_price' && (
            <IconRow
              icon="trending-down-outline"
              tone="warning"
              title={t(`orders.history.${priceRecord.kind}`)}
              subtitle={joinDetails(
                priceRecord.pricePaise !== agreedPricePaise && formatMoney(priceRecord.pricePaise ?? 0),
                priceRecord.reason,
                priceRecord.user.name,
              )}
            />
          )}
          {canRecordCertificate && (
            <OrderRow
              icon="ribbon-outline"
              title={t('orders.certificate.title')}
              subtitle={certificateNo ?? t('orders.certificate.notRecorded')}
              canOpen
              onPress={() => setIsCertificateSheetOpen(true)}
            />
          )}
        </ListCard>
      )}
      {isCertificateSheetOpen && (
        <CertificateSheet vehicle={vehicle} onClose={() => setIsCertificateSheetOpen(false)} />
      )}
    </>
  );
}
