import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useZodForm } from '../../hooks/useZodForm';
import type { PriceReduction } from '../../services/generated/api';
import { zPriceReduction } from '../../services/generated/zod.gen';
import { formatAmount, formatMoney, moneySchema } from '../../utils/money';
import { requireText, withMessage } from '../../utils/validation';

function buildReductionSchema(agreedPricePaise: number) {
  return z.object({
    pricePaise: moneySchema.pipe(
      z
        .number(withMessage('payments.amountInvalid'))
        .lt(agreedPricePaise, withMessage('stages.handover.price.notLower')),
    ),
    reason: requireText(zPriceReduction.shape.reason, 'common.reason.required'),
  });
}

interface PriceReductionSheetProps {
  agreedPricePaise: number;
  reduction?: PriceReduction | null;
  /** Receives null if the user returns to the agreed price. */
  onSave(reduction: PriceReduction | null): void;
  onClose(): void;
}

export function PriceReductionSheet({
  agreedPricePaise,
  reduction,
  onSave,
  onClose,
}: PriceReductionSheetProps) {
  const { t } = useTranslation();
  const amount = formatMoney(agreedPricePaise);
  const { control, formState, handleSubmit, setFocus } = useZodForm(buildReductionSchema(agreedPricePaise), {
    pricePaise: formatAmount(reduction?.pricePaise ?? null),
    reason: reduction?.reason ?? '',
  });

  function saveReduction(newReduction: PriceReduction | null): void {
    onClose();
    onSave(newReduction);
  }

  return (
    <FormSheet
      title={t('stages.handover.price.title')}
      submitLabel={t('payments.price.save')}
      formState={formState}
      secondaryAction={
        reduction && (
          <Button
            fill
            variant="neutral"
            label={t('stages.handover.price.keep', { amount })}
            onPress={() => saveReduction(null)}
          />
        )
      }
      onSubmit={handleSubmit(fields => saveReduction({ ...fields, previousPricePaise: agreedPricePaise }))}
      onClose={onClose}
    >
      <Text color="neutral">{t('stages.handover.price.message', { amount })}</Text>
      <TextField
        control={control}
        name="pricePaise"
        label={t('stages.handover.price.label')}
        placeholder={t('forms.examples.price')}
        inputMode="decimal"
        selectTextOnFocus
        onNext={() => setFocus('reason')}
      />
      <TextField
        control={control}
        name="reason"
        label={t('common.reason.label')}
        placeholder={t('forms.examples.priceReason')}
        multiline
      />
    </FormSheet>
  );
}
