import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IdentityFormValues } from './identitySchema';
import { zFuel } from '../../services/generated/zod.gen';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { Column, Row } from '../ui/Stack';

/** Renders the make, model, year and fuel of the enclosing `FormProvider`. */
export function ModelFields({ onNext }: { onNext(): void }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<IdentityFormValues>();

  return (
    <>
      <Row gap="md" style={styles.fieldPair}>
        <Column fill>
          <TextField
            control={control}
            name="make"
            label={t('leads.form.make')}
            autoCapitalize="words"
            onNext={() => setFocus('model')}
          />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name="model"
            label={t('leads.form.model')}
            autoCapitalize="words"
            onNext={() => setFocus('year')}
          />
        </Column>
      </Row>
      <TextField
        control={control}
        name="year"
        label={t('leads.form.year')}
        inputMode="numeric"
        maxLength={4}
        onNext={onNext}
      />
      <ChoiceField
        isClearable
        control={control}
        name="fuel"
        label={t('leads.form.fuel')}
        options={zFuel.options.map(value => ({ value, label: t(`leads.fuels.${value}`) }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ fieldPair: { alignItems: 'flex-start' } });
