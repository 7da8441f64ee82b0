import { useCallback, useMemo, useState } from "react";

import { createRangeReader, type RangeProblem, type TypedRange } from "../../Forms/LampRange";
import type { Device } from "../../Lamps/Records";
import { createLampSearch } from "../../Lamps/Search";

const NO_RANGE: TypedRange = { From: "", To: "" };

export interface LampPicking {
  search: string;
  setSearch: (search: string) => void;
  range: TypedRange;
  setRange: (range: TypedRange) => void;
  rangeProblem?: RangeProblem;
  /** The lamps that the search has found. */
  listed: Device[];
  chosen: ReadonlySet<Device>;
  tick: (lamps: Device[], isChosen: boolean) => void;
  clear: () => void;
}

/** The listed lamps of a typed range are chosen at once, and a lamp's own tick outranks the range. */
export function useLampPicking(lamps: Device[], groupNameOf?: (device: Device) => string): LampPicking {
  const [search, setSearch] = useState("");
  const [range, setRange] = useState(NO_RANGE);
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map());
  const find = useMemo(() => createLampSearch(lamps, groupNameOf), [lamps, groupNameOf]);
  const listed = useMemo(() => find(search), [find, search]);
  const readAmongAll = useMemo(() => createRangeReader(lamps), [lamps]);
  const reading = useMemo(() => {
    const amongAll = readAmongAll(range);
    // A search settles which of several lamps of one name is meant.
    const amongListed = amongAll.problem?.isAmbiguous ? createRangeReader(listed)(range) : amongAll;
    return amongListed.problem ? amongAll : amongListed;
  }, [readAmongAll, range, listed]);
  const chosen = useMemo(() => {
    const shown = new Set(listed);
    const inRange = new Set(reading.lamps.filter((device) => shown.has(device)));
    return new Set(lamps.filter((device) => ticks.get(device.id) ?? inRange.has(device)));
  }, [lamps, listed, reading, ticks]);
  const tick = useCallback(
    (some: Device[], isChosen: boolean) =>
      setTicks((before) => new Map([...before, ...some.map(({ id }) => [id, isChosen] as const)])),
    [],
  );
  const clear = (): void => {
    setRange(NO_RANGE);
    setTicks(new Map());
  };
  return { search, setSearch, range, setRange, rangeProblem: reading.problem, listed, chosen, tick, clear };
}
