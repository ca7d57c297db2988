export const AXIS_SECTION_COUNT = 2;

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the smallest round, whole step with which `AXIS_SECTION_COUNT` sections reach `maxValue`. */
export function getAxisStep(maxValue: number): number {
  const minStep = Math.max(1, maxValue / AXIS_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude);
  return steps.find(step => step >= minStep && Number.isInteger(step)) ?? 10 * magnitude;
}
