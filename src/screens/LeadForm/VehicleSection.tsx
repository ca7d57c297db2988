import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionalSectionTitle } from './OptionalSectionTitle';
import type { SectionProps } from './editableFields';
import type { LeadFormValues } from './leadSchema';
import { OptionalFields } from '../../components/form/OptionalFields';
import { CategoryField } from '../../components/leads/CategoryField';
import { DuplicateWarning } from '../../components/leads/DuplicateWarning';
import { ModelFields } from '../../components/leads/ModelFields';
import { RegistrationFields, type RegistrationRejection } from '../../components/leads/RegistrationFields';
import { QuoteField } from '../../components/pricing/QuoteField';
import type { ModelSuggestion } from '../../utils/vehicleModels';

const VEHICLE_FIELD_NAMES = ['registrationNumber', 'category', 'make', 'model', 'year', 'fuel'] as const;

/** Renders the vehicle's details and the quote that depends on them. */
export function VehicleSection({
  lead,
  isEditable,
  focusAfter,
  rejection,
}: SectionProps & { rejection?: RegistrationRejection }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<LeadFormValues>();
  const { dirtyFields } = useFormState({ control });
  const [registrationNumber, category, make, model] = useWatch({ control, name: VEHICLE_FIELD_NAMES });
  const quoteText = useWatch({ control, name: 'quotedPricePaise' });
  const categoryField = isEditable('category') && <CategoryField control={control} name="category" />;

  function fillCategory(suggestion: ModelSuggestion): void {
    if (!category && isEditable('category')) {
      setValue('category', suggestion.category, { shouldDirty: true });
    }
  }

  return (
    <>
      {VEHICLE_FIELD_NAMES.some(isEditable) && (
        <OptionalSectionTitle title={t('leads.form.vehicleSection')} />
      )}
      {isEditable('registrationNumber') && (
        <RegistrationFields
          canBeUnregistered={Boolean(lead?.vehicleId)}
          rejection={rejection}
          warning={
            (!lead || dirtyFields.registrationNumber) && (
              <DuplicateWarning
                field="registrationNumber"
                value={registrationNumber}
                editedLeadId={lead?.id}
              />
            )
          }
          onNext={() => focusAfter('registrationNumber')}
        />
      )}
      <ModelFields isEditable={isEditable} onSelectModel={fillCategory} onNext={() => focusAfter('year')} />
      {isEditable('quotedPricePaise') ? (
        <OptionalFields label={t('forms.optional.quote')} hasValue={Boolean(category || quoteText)}>
          <OptionalSectionTitle title={t('pricing.quote')} />
          {categoryField}
          <QuoteField
            control={control}
            name="quotedPricePaise"
            vehicle={{ category, make, model }}
            onNext={() => focusAfter('quotedPricePaise')}
          />
        </OptionalFields>
      ) : (
        categoryField
      )}
    </>
  );
}
