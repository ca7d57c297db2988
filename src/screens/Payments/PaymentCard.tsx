import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { styles } from './styles';
import { Button } from '../../components/ui/Button';
import { Card, Divider } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { IconLabel } from '../../components/ui/IconLabel';
import { Pill } from '../../components/ui/Pill';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { LabelledValue } from '../../components/vehicles/LabelledValue';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { PaymentDetail, PaymentMethod } from '../../services/generated/api';
import { formatMoney } from '../../utils/money';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  bank_transfer: 'business-outline',
  upi: 'phone-portrait-outline',
  cheque: 'document-text-outline',
};

interface PaymentCardProps {
  payment: PaymentDetail;
  onVoid(): void;
  children?: ReactNode;
}

export function PaymentCard({ payment, onVoid, children }: PaymentCardProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { voider } = payment;
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={METHOD_ICONS[payment.method]} tone={voider ? 'neutral' : 'success'} />
        <Column fill>
          <Text
            variant="subheading"
            color={voider ? 'neutral' : 'text'}
            style={voider && styles.voidedAmount}
          >
            {formatMoney(payment.amountPaise)}
          </Text>
          <Text variant="small" color="neutral">
            {t(`payments.methods.${payment.method}`)}
          </Text>
        </Column>
        {voider && <Pill tone="neutral" label={t('payments.void.status')} />}
        {payment.canVoid && (
          <Button
            compact
            variant="plain"
            icon="close-circle-outline"
            label={t('payments.void.action')}
            onPress={onVoid}
            style={styles.voidButton}
          />
        )}
      </Row>
      {payment.paidAt !== payment.createdAt && (
        <LabelledValue label={t('payments.record.date')} value={dates.formatDay(payment.paidAt)} />
      )}
      <LabelledValue label={t('payments.list.reference')} value={payment.reference} />
      <Divider />
      <SplitRow>
        <IconLabel icon="time-outline" label={dates.formatDayAndTime(payment.createdAt)} />
        <IconLabel icon="person-outline" label={payment.recorder.name} />
      </SplitRow>
      {voider && (
        <IconLabel
          icon="close-circle-outline"
          color="danger"
          label={t('payments.void.detail', { name: voider.name, reason: payment.voidReason })}
        />
      )}
      {children}
    </Card>
  );
}
