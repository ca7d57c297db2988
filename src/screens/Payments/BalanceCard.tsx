import { useTranslation } from 'react-i18next';

import { styles } from './styles';
import { Button } from '../../components/ui/Button';
import { Card, Divider } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { VehiclePayments } from '../../services/generated/api';
import type { ColorName } from '../../theme';
import { formatMoney } from '../../utils/money';

interface LabelledAmountProps {
  label: string;
  amountPaise: number;
  color: ColorName;
}

function LabelledAmount({ label, amountPaise, color }: LabelledAmountProps) {
  return (
    <Column fill>
      <Text variant="small" color="neutral">
        {label}
      </Text>
      <Text variant="subheading" color={amountPaise > 0 ? color : 'text'}>
        {formatMoney(amountPaise)}
      </Text>
    </Column>
  );
}

interface BalanceCardProps {
  vehiclePayments: VehiclePayments;
  onSetPrice(): void;
}

export function BalanceCard({ vehiclePayments, onSetPrice }: BalanceCardProps) {
  const { t } = useTranslation();
  const { agreedPricePaise, balance, canSetPrice, cancelledAt } = vehiclePayments;
  const hasPrice = agreedPricePaise !== null;
  return (
    <Card>
      <SplitRow>
        <Column>
          <Text variant="small" color="neutral">
            {t('payments.agreedPrice')}
          </Text>
          <Text variant="display" color={hasPrice ? 'text' : 'neutral'}>
            {hasPrice ? formatMoney(agreedPricePaise) : t('payments.notSet')}
          </Text>
        </Column>
        {canSetPrice && (
          <Button
            compact
            variant="secondary"
            label={t(hasPrice ? 'payments.price.change' : 'payments.price.set')}
            onPress={onSetPrice}
            style={styles.priceButton}
          />
        )}
        {cancelledAt ? <Pill tone="neutral" label={t('orders.cancel.saved')} /> : null}
      </SplitRow>
      <Divider />
      <Row gap="md">
        <LabelledAmount label={t('payments.paid')} amountPaise={balance.paidPaise} color="success" />
        {balance.duePaise !== null && (
          <LabelledAmount label={t('payments.stillToPay')} amountPaise={balance.duePaise} color="warning" />
        )}
      </Row>
    </Card>
  );
}
