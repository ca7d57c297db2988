import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ModelSuggestions, type ModelSuggestionsProps } from './ModelSuggestions';
import type { IdentityFormValues } from './identitySchema';
import { zFuel } from '../../services/generated/zod.gen';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { Column, Row } from '../ui/Stack';

interface ModelFieldsProps extends Pick<ModelSuggestionsProps, 'onSelectModel'> {
  /** A field that is not editable is omitted. */
  isEditable?(fieldName: 'make' | 'model' | 'year' | 'fuel'): boolean;
  onNext(): void;
}

/** Renders the make, model, year and fuel of the enclosing `FormProvider`. */
export function ModelFields({ isEditable = () => true, onSelectModel, onNext }: ModelFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<IdentityFormValues>();
  const nameFields = (['make', 'model'] as const).filter(isEditable);

  function focusAfter(index: number): void {
    const nextName = nameFields[index + 1] ?? 'year';
    if (isEditable(nextName)) {
      setFocus(nextName);
    } else {
      onNext();
    }
  }

  return (
    <>
      {nameFields.length > 0 && (
        <>
          <Row gap="md" style={styles.fieldPair}>
            {nameFields.map((name, index) => (
              <Column key={name} fill>
                <TextField
                  control={control}
                  name={name}
                  label={t(`leads.form.${name}`)}
                  placeholder={t(`forms.examples.${name}`)}
                  autoCapitalize="words"
                  autoCorrect={false}
                  onNext={() => focusAfter(index)}
                />
              </Column>
            ))}
          </Row>
          <ModelSuggestions isEditable={isEditable} onSelectModel={onSelectModel} />
        </>
      )}
      {isEditable('year') && (
        <TextField
          control={control}
          name="year"
          label={t('leads.form.year')}
          placeholder={t('forms.examples.year')}
          inputMode="numeric"
          maxLength={4}
          onNext={onNext}
        />
      )}
      {isEditable('fuel') && (
        <ChoiceField
          isClearable
          control={control}
          name="fuel"
          label={t('leads.form.fuel')}
          options={zFuel.options.map(value => ({ value, label: t(`leads.fuels.${value}`) }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fieldPair: { alignItems: 'flex-start' } });
