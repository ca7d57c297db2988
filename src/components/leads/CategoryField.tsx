import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zVehicleCategory } from '../../services/generated/zod.gen';
import { ChoiceField } from '../form/ChoiceField';
import type { ControlledFieldProps } from '../form/Field';

export function CategoryField<Values extends FieldValues, Output>(
  fieldProps: Omit<ControlledFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...fieldProps}
      isClearable
      label={t('leads.form.category')}
      options={zVehicleCategory.options.map(value => ({ value, label: t(`leads.categories.${value}`) }))}
    />
  );
}
