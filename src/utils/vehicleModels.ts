import type { VehicleModel } from '../services/generated/api';

const MAX_SUGGESTION_COUNT = 6;

/** A suggested make has an empty `model`. */
export type ModelSuggestion = Pick<VehicleModel, 'make' | 'model' | 'category'>;

/** Returns the same key for "Wagon R", "wagon-r" and "WagonR", as the server does. */
function toSpellingKey(name: string): string {
  return name.toLowerCase().replace(/[\s.-]/g, '');
}

/** Treats "Maruti" and "Maruti Suzuki" as one make, and an empty make as any. */
function isSameMake(firstMake: string, secondMake: string): boolean {
  const [firstKey, secondKey] = [toSpellingKey(firstMake), toSpellingKey(secondMake)];
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

/** Returns the typed model, or undefined. `models` starts with those that were weighed most often. */
export function findVehicleModel(
  models: VehicleModel[],
  make: string,
  model: string,
): VehicleModel | undefined {
  return models.find(
    known => toSpellingKey(known.model) === toSpellingKey(model) && isSameMake(known.make, make),
  );
}

/** Returns the makes that complete `make`, or none once it is complete. */
export function suggestMakes(models: VehicleModel[], make: string): ModelSuggestion[] {
  const typedKey = toSpellingKey(make);
  const keys = models.map(known => toSpellingKey(known.make));
  if (typedKey === '' || keys.includes(typedKey)) {
    return [];
  }
  return models
    .filter((known, index) => keys.indexOf(toSpellingKey(known.make)) === index)
    .filter(known => toSpellingKey(known.make).startsWith(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(known => ({ make: known.make, model: '', category: null }));
}

/** Returns the models of `make` that complete `model`, except the one that is already typed. */
export function suggestModels(models: VehicleModel[], make: string, model: string): ModelSuggestion[] {
  if (toSpellingKey(make + model) === '') {
    return [];
  }
  return models
    .filter(
      known => isSameMake(known.make, make) && toSpellingKey(known.model).startsWith(toSpellingKey(model)),
    )
    .filter(known => known.model !== model || (make === '' && known.make !== ''))
    .slice(0, MAX_SUGGESTION_COUNT);
}
