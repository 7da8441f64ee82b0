import { useMemo } from "react";

import { roundOf, roundStart, type RoundProgress } from "../../Lamps/Round";
import type { GroupOrSite } from "../../Lamps/Target";
import { useKnowledge } from "../../Providers/EngineState";
import { useActiveWalk } from "../../Providers/RunState";

/** The round of a page's lamps, for as long as there is one for Finish to end. */
export function useRound(target: GroupOrSite): RoundProgress | undefined {
  const { site, context } = useKnowledge();
  const { now } = context;
  const isWalking = useActiveWalk(target, "check") !== undefined;
  return useMemo(() => {
    const round = roundStart(site, target, now) === undefined ? undefined : roundOf(site, target, now);
    return isWalking || round?.hasBegun ? round : undefined;
  }, [site, target, now, isWalking]);
}
