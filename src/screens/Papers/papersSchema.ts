import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { LeadPapers } from '../../services/generated/api';
import {
  zCheckResult,
  zPaper,
  zPapersChanges,
  zRegisterCheck,
  zSellerType,
} from '../../services/generated/zod.gen';

export const papersSchema = z.object({
  sellerType: zSellerType.nullable(),
  registeredOwnerName: z.string().trim().pipe(zPapersChanges.shape.registeredOwnerName.unwrap()),
  papers: z.record(zPaper, z.boolean()),
  checks: z.record(zRegisterCheck, zCheckResult),
});

export type PapersValues = z.infer<typeof papersSchema>;
export type PapersControl = Control<PapersValues, unknown, PapersValues>;

export function toPapersValues({
  sellerType,
  registeredOwnerName,
  readyPapers,
  checks,
}: LeadPapers): PapersValues {
  return papersSchema.parse({
    sellerType,
    registeredOwnerName,
    papers: Object.fromEntries(zPaper.options.map(paper => [paper, readyPapers.includes(paper)])),
    checks: Object.fromEntries(checks.map(({ check, result }) => [check, result])),
  });
}
