import { roundOf, walkNoteOf, type RoundProgress } from "../../Lamps/Round";
import { lampsOf, type GroupOrSite } from "../../Lamps/Target";
import { useLampContext, useSite } from "../../Providers/EngineState";
import { useActiveWalk } from "../../Providers/RunState";

/** The round of a page's lamps, for as long as there is one for Finish to end. */
export function useRound(target: GroupOrSite): RoundProgress | undefined {
  const site = useSite();
  const { now } = useLampContext();
  const isChecking = useActiveWalk(target, "check") !== undefined;
  const lamps = lampsOf(site, [target]);
  const hasBegun = lamps.some(({ hwId }) => isChecking || walkNoteOf(site, hwId, now));
  return hasBegun ? roundOf(site, lamps, now) : undefined;
}
