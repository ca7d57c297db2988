import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Material, MaterialEntryKind, MaterialWeightInput } from '../../services/generated/api';
import { zMaterial, zMaterialEntryCreate } from '../../services/generated/zod.gen';
import type { Attachment } from '../../services/mediaUpload';
import type { VehicleReference } from '../../types/navigation';
import { DateFormatter } from '../../utils/DateFormatter';
import { formatKgNumber, gramsSchema, parseGrams } from '../../utils/grams';
import { isAdjustment } from '../../utils/materialEntries';
import { requireText, withMessage } from '../../utils/validation';

const { note, recyclerAuthorizationNo, recyclerName } = zMaterialEntryCreate.shape;

/** Returns the weights to send. A stock count keeps a zero, which says that nothing is left. */
function listWeights(
  kind: MaterialEntryKind,
  getGrams: (material: Material) => number | null,
): MaterialWeightInput[] {
  return zMaterial.options.flatMap(material => {
    const weightGrams = getGrams(material);
    return weightGrams === null || (weightGrams === 0 && kind !== 'stock_count')
      ? []
      : [{ material, weightGrams }];
  });
}

/** Returns the valid weights of a form that is still being typed. */
export function parseTypedWeights(
  kind: MaterialEntryKind,
  texts: Record<Material, string>,
): MaterialWeightInput[] {
  return listWeights(kind, material => parseGrams(texts[material]));
}

export function buildEntrySchema(kind: MaterialEntryKind, dates: DateFormatter) {
  const [noteSchema, nameSchema] = [note.unwrap().unwrap(), recyclerName.unwrap().unwrap()];
  return z.object({
    day: z.date().refine(day => dates.getDayOffset(day) <= 0, withMessage('errors.date_in_future')),
    vehicle: z.custom<VehicleReference | null>(),
    recyclerName:
      kind === 'shipment' ? requireText(nameSchema, 'materials.form.recyclerRequired') : nameSchema,
    recyclerAuthorizationNo: recyclerAuthorizationNo.unwrap().unwrap(),
    weights: z
      .record(zMaterial, gramsSchema)
      .transform(gramsByMaterial => listWeights(kind, material => gramsByMaterial[material]))
      .refine(weights => weights.length > 0, {
        path: [zMaterial.options[0] ?? ''],
        ...withMessage('materials.form.weightRequired'),
      }),
    slip: z.custom<Attachment | null>(),
    note: isAdjustment(kind) ? requireText(noteSchema, 'common.reason.required') : noteSchema,
  });
}

type EntrySchema = ReturnType<typeof buildEntrySchema>;
export type EntryValues = z.input<EntrySchema>;
export type EntryFields = z.output<EntrySchema>;
export type EntryControl = Control<EntryValues, unknown, EntryFields>;

/** Returns the text of every material's field. */
export function toWeightTexts(weights: MaterialWeightInput[]): Record<Material, string> {
  const texts = zMaterial.options.map(material => {
    const weight = weights.find(candidate => candidate.material === material);
    return [material, weight ? formatKgNumber(weight.weightGrams) : ''];
  });
  return Object.fromEntries(texts);
}
