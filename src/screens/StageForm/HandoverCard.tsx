import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PriceReductionSheet } from './PriceReductionSheet';
import { SignatureSheet } from './SignatureSheet';
import { useStyles } from './styles';
import type { MediaFieldProps } from './useMediaField';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { Card, Divider } from '../../components/ui/Card';
import { Chip, ChipRow } from '../../components/ui/ChipGroup';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Column, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { SignatureView } from '../../components/vehicles/SignatureView';
import { listHandoverTerms } from '../../components/vehicles/handoverTerms';
import type { Handover, MissingPart } from '../../services/generated/api';
import { zHandover, zMissingPart } from '../../services/generated/zod.gen';
import { formatMoney } from '../../utils/money';

function ActionLabel({ label }: { label: string }) {
  return (
    <Text variant="smallStrong" color="primary">
      {label}
    </Text>
  );
}

export function HandoverCard({ form, vehicle }: Pick<MediaFieldProps, 'form' | 'vehicle'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'price' | 'signature' | null>(null);
  const [unconfirmedTerms, setUnconfirmedTerms] = useState<Handover | null>(null);
  const handover = useWatch({ control: form.control, name: 'handover' }) ?? {};
  const { missingParts = [], signature = '', priceReduction } = handover;
  const { agreedPricePaise, subject } = vehicle;
  const pricePaise = priceReduction?.pricePaise ?? agreedPricePaise;
  const handedOverBy = handover.handedOverBy?.trim() || subject.customerName;
  const closeSheet = () => setOpenSheet(null);

  function updateHandover(changes: Handover): void {
    form.setValue('handover', { ...form.getValues('handover'), ...changes });
    setUnconfirmedTerms(null);
  }

  // A signature is valid only for the terms that were displayed when it was drawn.
  const changeTerms = signature ? setUnconfirmedTerms : updateHandover;

  function togglePart(toggledPart: MissingPart): void {
    changeTerms({
      missingParts: zMissingPart.options.filter(
        part => missingParts.includes(part) !== (part === toggledPart),
      ),
    });
  }

  return (
    <Card role="group" aria-label={t('stages.handover.title')}>
      <SplitRow>
        <Text role="heading" variant="bodyStrong">
          {t('stages.handover.title')}
        </Text>
        <Pill tone="neutral" label={t('common.optional')} />
      </SplitRow>
      <Field label={t('stages.handover.missingParts')}>
        <ChipRow>
          {zMissingPart.options.map(part => (
            <Chip
              key={part}
              role="checkbox"
              accessibilityHint={t('stages.handover.missingParts')}
              label={t(`stages.handover.parts.${part}`)}
              isSelected={missingParts.includes(part)}
              onPress={() => togglePart(part)}
            />
          ))}
        </ChipRow>
      </Field>
      <TextField
        control={form.control}
        name="handover.handedOverBy"
        label={t('stages.handover.handedOverBy')}
        placeholder={subject.customerName}
        maxLength={zHandover.shape.handedOverBy.unwrap().unwrap().maxLength ?? undefined}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <Column style={styles.handoverRows}>
        {pricePaise !== null && (
          <>
            <ListRow
              title={formatMoney(pricePaise)}
              subtitle={
                priceReduction
                  ? t('stages.handover.loweredFrom', {
                      amount: formatMoney(priceReduction.previousPricePaise),
                    })
                  : t('payments.agreedPrice')
              }
              trailing={<ActionLabel label={t('stages.handover.changePrice')} />}
              onPress={() => setOpenSheet('price')}
            />
            <Divider />
          </>
        )}
        <ListRow
          title={t(signature ? 'stages.handover.signed' : 'stages.handover.signature')}
          trailing={
            signature ? (
              <SignatureView signature={signature} />
            ) : (
              <ActionLabel label={t('stages.handover.sign')} />
            )
          }
          onPress={() => setOpenSheet('signature')}
        />
      </Column>
      {openSheet === 'price' && (
        <PriceReductionSheet
          agreedPricePaise={agreedPricePaise ?? priceReduction?.previousPricePaise ?? 0}
          reduction={priceReduction}
          onSave={reduction => changeTerms({ priceReduction: reduction })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'signature' && (
        <SignatureSheet
          initialSignature={signature}
          terms={listHandoverTerms({ missingParts, handedOverBy }, pricePaise, t)}
          onSave={newSignature =>
            updateHandover({ signature: newSignature, ...(newSignature && { handedOverBy }) })
          }
          onClose={closeSheet}
        />
      )}
      {unconfirmedTerms && (
        <ConfirmSheet
          icon="create-outline"
          title={t('stages.handover.resign.title')}
          message={t('stages.handover.resign.message')}
          confirmLabel={t('stages.handover.resign.confirm')}
          onConfirm={() => updateHandover({ ...unconfirmedTerms, signature: '' })}
          onClose={() => setUnconfirmedTerms(null)}
        />
      )}
    </Card>
  );
}
