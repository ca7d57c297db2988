import { type FieldValues, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type QuotedVehicle, usePriceSuggestion } from './usePriceSuggestion';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { formatNumber } from '../../utils/formatting';
import { formatAmount, formatMoney } from '../../utils/money';
import { TextField, type TextFieldProps } from '../form/TextField';
import { Button } from '../ui/Button';
import { IconLabel } from '../ui/IconLabel';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface QuoteFieldProps<Values extends FieldValues, Output> extends Pick<
  TextFieldProps<Values, Output>,
  'control' | 'name' | 'onNext'
> {
  vehicle: QuotedVehicle;
}

/** Renders the quoted price below a suggestion for it. The typed weight only serves the suggestion. */
export function QuoteField<Values extends FieldValues, Output>({
  vehicle,
  ...fieldProps
}: QuoteFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const weightControl = useForm({ defaultValues: { weightText: '' } }).control;
  const weightText = useWatch({ control: weightControl, name: 'weightText' });
  const { calculation, explanation, hasRate, lastPricesPaise } = usePriceSuggestion(vehicle, weightText);

  return (
    <>
      <Column gap="sm" style={[styles.card, calculation && styles.calculatedCard]}>
        {calculation ? (
          <>
            <Row gap="md">
              <Column fill>
                <Text variant="title" color="primary">
                  {formatMoney(calculation.pricePaise)}
                </Text>
                <Text variant="small" color="primary">
                  {t('pricing.calculation', {
                    weight: formatNumber(calculation.weightKg),
                    rate: formatMoney(calculation.paisePerKg),
                  })}
                </Text>
              </Column>
              <Button
                compact
                label={t('pricing.use')}
                onPress={() => field.onChange(formatAmount(calculation.pricePaise))}
                style={styles.useButton}
              />
            </Row>
            <Text variant="small" color="primary">
              {explanation}
            </Text>
          </>
        ) : (
          <IconLabel icon="calculator-outline" label={explanation} />
        )}
        {lastPricesPaise.length > 0 && (
          <Text variant="smallStrong" color={calculation ? 'primary' : 'text'}>
            {t('pricing.lastPaid', { amounts: lastPricesPaise.map(formatMoney).join(' · ') })}
          </Text>
        )}
      </Column>
      <Row gap="md" style={styles.fieldPair}>
        <Column fill>
          <TextField
            {...fieldProps}
            label={t('payments.quotedPrice')}
            placeholder={t('forms.examples.price')}
            inputMode="decimal"
            selectTextOnFocus
          />
        </Column>
        {hasRate && (
          <Column fill>
            <TextField
              control={weightControl}
              name="weightText"
              label={t('stages.fields.weightKg')}
              placeholder={t('pricing.weightPlaceholder')}
              inputMode="decimal"
              returnKeyType="done"
            />
          </Column>
        )}
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: tints.neutral },
  calculatedCard: { backgroundColor: tints.primary },
  useButton: { minWidth: sizes.floatingButton, paddingHorizontal: spacing.lg },
  fieldPair: { alignItems: 'flex-start' },
}));
