import { useTranslation } from 'react-i18next';

import type { VehicleCategory } from '../../services/generated/api';
import { zStageValues } from '../../services/generated/zod.gen';
import { useListRatesQuery, useListVehicleModelsQuery } from '../../services/pricingApi';
import { PAISE_PER_RUPEE } from '../../utils/money';
import { parseWeight } from '../../utils/numbers';
import { findVehicleModel } from '../../utils/vehicleModels';

export interface QuotedVehicle {
  category?: VehicleCategory | null;
  make?: string;
  model?: string;
}

interface PriceSuggestion {
  /** Absent if the rate or the weight is unknown. */
  calculation?: { weightKg: number; paisePerKg: number; pricePaise: number };
  /** Names the origin of the weight, or else what is missing. */
  explanation: string;
  hasRate: boolean;
  lastPricesPaise: number[];
}

/** Returns the category's rate times `weightText`, or times the model's median weight if that is blank. */
export function usePriceSuggestion(vehicle: QuotedVehicle, weightText: string): PriceSuggestion {
  const { t } = useTranslation();
  const { data: rates, isFetching } = useListRatesQuery();
  const { data: models = [] } = useListVehicleModelsQuery();
  const knownModel = findVehicleModel(models, vehicle.make ?? '', vehicle.model ?? '');
  const category = vehicle.category ?? knownModel?.category;
  const paisePerKg = rates?.find(rate => rate.category === category)?.paisePerKg;
  const isWeightTyped = weightText.trim() !== '';
  const weightKg = isWeightTyped
    ? zStageValues.shape.weightKg.safeParse(parseWeight(weightText)).data
    : Math.round(knownModel?.medianWeightKg ?? 0);

  function getExplanation(): string {
    if (!rates) {
      return t(isFetching ? 'common.loading' : 'pricing.missing.rates');
    }
    if (!category) {
      return t('pricing.missing.category');
    }
    if (!paisePerKg) {
      return t('pricing.missing.rate', { category: t(`leads.categories.${category}`) });
    }
    if (isWeightTyped) {
      return t(weightKg ? 'pricing.typedWeight' : 'stages.weightInvalid');
    }
    if (knownModel && weightKg) {
      return t('pricing.medianWeight', { count: knownModel.weighedCount });
    }
    return t(vehicle.model ? 'pricing.missing.weight' : 'pricing.missing.model');
  }

  const suggestion = {
    explanation: getExplanation(),
    hasRate: Boolean(paisePerKg),
    lastPricesPaise: knownModel?.lastPricesPaise ?? [],
  };
  if (!paisePerKg || !weightKg) {
    return suggestion;
  }
  const pricePaise = Math.round((weightKg * paisePerKg) / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
  return { ...suggestion, calculation: { weightKg, paisePerKg, pricePaise } };
}
