import { useMemo } from "react";

import { roundOf, roundStart, type RoundProgress } from "../../Lamps/Round";
import type { GroupOrSite } from "../../Lamps/Target";
import { useLampContext, useSite } from "../../Providers/EngineState";

/** The round of a page's lamps, for as long as there is one for Finish to end. */
export function useRound(target: GroupOrSite): RoundProgress | undefined {
  const site = useSite();
  const { now } = useLampContext();
  return useMemo(() => {
    const start = roundStart(site, target, now);
    return start === undefined ? undefined : roundOf(site, target, now, start);
  }, [site, target, now]);
}
