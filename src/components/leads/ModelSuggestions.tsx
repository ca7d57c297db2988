import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IdentityFormValues } from './identitySchema';
import { useListVehicleModelsQuery } from '../../services/pricingApi';
import { type ModelSuggestion, suggestMakes, suggestModels } from '../../utils/vehicleModels';
import { Chip, ChipRow } from '../ui/ChipGroup';

export interface ModelSuggestionsProps {
  isEditable(fieldName: 'make' | 'model'): boolean;
  onSelectModel?(suggestion: ModelSuggestion): void;
}

/** Completes the make, and then the model, of the enclosing `FormProvider` from the business's records. */
export function ModelSuggestions({ isEditable, onSelectModel }: ModelSuggestionsProps) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<IdentityFormValues>();
  const [make = '', model = ''] = useWatch({ control, name: ['make', 'model'] });
  const { data: models = [] } = useListVehicleModelsQuery();
  const makes = isEditable('make') ? suggestMakes(models, make) : [];
  const suggestions = makes.length === 0 && isEditable('model') ? suggestModels(models, make, model) : makes;
  const suggestionsByLabel = new Map(
    suggestions.map(suggestion => [
      (make && suggestion.model) || `${suggestion.make} ${suggestion.model}`.trim(),
      suggestion,
    ]),
  );

  function applySuggestion(suggestion: ModelSuggestion): void {
    if (isEditable('make') && !(make && suggestion.model)) {
      setValue('make', suggestion.make, { shouldDirty: true });
    }
    if (suggestion.model) {
      setValue('model', suggestion.model, { shouldDirty: true });
      onSelectModel?.(suggestion);
    }
  }

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow role="group" aria-label={t('pricing.suggestions')}>
      {[...suggestionsByLabel].map(([label, suggestion]) => (
        <Chip
          key={label}
          role="button"
          aria-checked={undefined}
          label={label}
          isSelected={false}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
