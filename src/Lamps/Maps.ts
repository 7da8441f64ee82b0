/** Something worked out from all of a map. With `partOf`, it outlasts an edit that leaves that part of a value alone. */
export interface MapIndex<Value, Index> {
  build(map: ReadonlyMap<string, Value>): Index;
  partOf?(value: Value | undefined): unknown;
}

type AnyMap = ReadonlyMap<string, unknown>;

const indexes = new WeakMap<AnyMap, Map<MapIndex<unknown, unknown>, unknown>>();

/** Faster than the constructor, and copying is most of what an edit costs on a large site. */
export function copyOf<Value>(map: ReadonlyMap<string, Value>): Map<string, Value> {
  const copy = new Map<string, Value>();
  map.forEach((value, key) => copy.set(key, value));
  return copy;
}

/** Built once for each state of the map. */
export function indexOf<Value, Index>(map: ReadonlyMap<string, Value>, index: MapIndex<Value, Index>): Index {
  const built = indexes.get(map) ?? new Map();
  if (!built.has(index)) indexes.set(map, built.set(index, index.build(map)));
  return built.get(index) as Index;
}

/** Gives `edited` those indexes of `original` that still hold once one of its values has changed so. */
export function carryIndexes(original: AnyMap, edited: AnyMap, before: unknown, after: unknown): void {
  const kept = [...(indexes.get(original) ?? [])].filter(
    ([{ partOf }]) => partOf && partOf(before) === partOf(after),
  );
  indexes.set(edited, new Map(kept));
}
