import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { LabelledValue } from '../../components/vehicles/LabelledValue';
import type { FieldChangeDetail, RecordedField } from '../../services/generated/api';
import { zFuel, zVehicleCategory } from '../../services/generated/zod.gen';
import { formatRegistration } from '../../utils/formatting';

const FIELD_LABEL_KEYS = {
  registration_number: 'leads.form.registration',
  is_unregistered: 'leads.form.unregistered',
  customer_name: 'leads.form.name',
  make: 'leads.form.make',
  model: 'leads.form.model',
  year: 'leads.form.year',
  fuel: 'leads.form.fuel',
  category: 'leads.form.category',
  phone: 'leads.form.phone',
  second_phone: 'leads.form.secondPhone',
  address: 'leads.form.address',
  pickup_address: 'orders.history.pickupAddress',
} as const satisfies Record<RecordedField, ParseKeys>;

export function FieldChangeRow({ change: { field, oldValue, newValue } }: { change: FieldChangeDetail }) {
  const { t } = useTranslation();

  function formatValue(value: FieldChangeDetail['oldValue']): string {
    if (typeof value === 'boolean') {
      return t(value ? 'orders.history.yes' : 'orders.history.no');
    }
    if (!value) {
      return t('orders.history.emptyValue');
    }
    if (field === 'fuel') {
      return t(`leads.fuels.${zFuel.parse(value)}`);
    }
    if (field === 'category') {
      return t(`leads.categories.${zVehicleCategory.parse(value)}`);
    }
    return field === 'registration_number' ? formatRegistration(String(value)) : String(value);
  }

  return (
    <LabelledValue
      label={t(FIELD_LABEL_KEYS[field])}
      value={`${formatValue(oldValue)} → ${formatValue(newValue)}`}
    />
  );
}
