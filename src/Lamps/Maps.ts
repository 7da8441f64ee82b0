type AnyMap = ReadonlyMap<string, unknown>;

const indexes = new WeakMap<AnyMap, unknown>();

/** Faster than the constructor, and copying is most of what an edit costs on a large site. */
export function copyOf<Value>(map: ReadonlyMap<string, Value>): Map<string, Value> {
  const copy = new Map<string, Value>();
  map.forEach((value, key) => copy.set(key, value));
  return copy;
}

/** The one index of a map, built once for each state of it. */
export function indexOf<Index>(map: AnyMap, build: () => Index): Index {
  if (!indexes.has(map)) indexes.set(map, build());
  return indexes.get(map) as Index;
}

/** Gives `copy` the index of `original`. */
export function shareIndex(original: AnyMap, copy: AnyMap): void {
  if (indexes.has(original)) indexes.set(copy, indexes.get(original));
}

/** For a map that is edited in place. */
export function dropIndexOf(map: AnyMap): void {
  indexes.delete(map);
}
