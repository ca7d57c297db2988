/** Returns the `fields` that differ from `initialFields`, so that an edit cannot undo a colleague's. */
export function pickChanges<Fields extends object>(
  fields: Fields,
  initialFields: Partial<NoInfer<Fields>>,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== initialFields[name]) {
      changes[name] = fields[name];
    }
  }
  return changes;
}
