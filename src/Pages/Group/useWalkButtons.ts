import type { ButtonProps } from "../../Components/Buttons";
import { needsUpdate } from "../../Lamps/LampStatus";
import { summarizeLamp } from "../../Lamps/LampSummary";
import type { RoundProgress } from "../../Lamps/Round";
import { type GroupOrSite, type Target, lampsOf } from "../../Lamps/Target";
import { useKnowledge } from "../../Providers/EngineState";
import { useActiveWalk } from "../../Providers/RunState";
import { useRound } from "../Walk/useRound";
import { useWalkActions } from "../Walk/useWalkActions";

export interface WalkButtons {
  /** Unless that walk is under way. */
  check?: ButtonProps;
  /** Only while there is something to update, and no walk is doing it. */
  update?: ButtonProps;
  round?: RoundProgress;
  /** Whether a walk is the page's next step, or is under way. */
  isNext: boolean;
}

/** A page's two walks. A round that was begun comes first, since a check also updates. */
export function useWalkButtons(target: GroupOrSite, toUpdate: Target[] = [target]): WalkButtons {
  const { updateAsIWalk, checkAsIWalk } = useWalkActions();
  const known = useKnowledge();
  const round = useRound(target);
  const isChecking = useActiveWalk(target, "check") !== undefined;
  const isWalking = useActiveWalk(target, "update") !== undefined || isChecking;
  const open = (isWalking ? [] : lampsOf(known.site, toUpdate))
    .map((device) => summarizeLamp(known, device).status)
    .filter(needsUpdate);
  const mustUpdate = open.some(({ reportedDoneAt }) => !reportedDoneAt);
  const check: ButtonProps = {
    label: "Check as I walk",
    detail: "Updates and tests",
    look: round && !isWalking ? "main" : "plain",
    onPress: () => checkAsIWalk(target),
  };
  const update: ButtonProps = {
    label: "Update as I walk",
    detail: "Settings only",
    look: mustUpdate && !round ? "main" : "plain",
    onPress: () => updateAsIWalk(toUpdate),
  };
  return {
    check: isChecking ? undefined : check,
    update: open.length > 0 ? update : undefined,
    round,
    isNext: isWalking || mustUpdate || round !== undefined,
  };
}
