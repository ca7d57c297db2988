import { useRef } from 'react';

import { pickChanges } from '../utils/pickChanges';

/**
 * Returns a function to call with the fields of each submission. It returns those that differ from
 * `initialFields` or from an earlier submission, which the server may have applied without answering.
 */
export function useChangeTracker<Fields extends object>(
  initialFields?: Partial<Fields>,
): (fields: Fields) => Partial<Fields> {
  const earlierFields = useRef(initialFields ? [initialFields] : []);

  return fields => {
    const changes = earlierFields.current.map(earlier => pickChanges(fields, earlier));
    earlierFields.current.push(fields);
    return Object.assign({}, ...changes);
  };
}
