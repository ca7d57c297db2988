import { z } from 'zod';

type Path = PropertyKey[];

/** Returns the path of the innermost array item that contains `path`, or an empty path if there is none. */
function getItemPath(path: Path): Path {
  return path.slice(0, path.map(key => typeof key).lastIndexOf('number') + 1);
}

function omitPaths(value: unknown, paths: Path[]): unknown {
  if (paths.length === 0 || typeof value !== 'object' || value === null) {
    return value;
  }
  const entries = Object.entries(value).flatMap(([key, child]) => {
    const childPaths = paths.filter(([firstKey]) => String(firstKey) === key).map(path => path.slice(1));
    return childPaths.some(path => path.length === 0) ? [] : [[key, omitPaths(child, childPaths)]];
  });
  return Array.isArray(value) ? entries.map(([_key, child]) => child) : Object.fromEntries(entries);
}

/**
 * Returns a schema that omits each array item with an enum value that only a newer server knows. Any other
 * difference from `schema` still fails.
 */
export function omitUnknownItems<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((response: z.input<Schema>) => {
    const issues = schema.safeParse(response).error?.issues ?? [];
    const itemPaths = issues
      .filter(({ code }) => code === 'invalid_value')
      .map(({ path }) => getItemPath(path));
    return omitPaths(response, itemPaths);
  }, schema);
}
