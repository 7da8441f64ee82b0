import type { ButtonProps } from "../../Components/Buttons";
import { isAllReportedDone, type LampTally } from "../../Lamps/LampSummary";
import type { GroupOrSite, Target } from "../../Lamps/Target";
import { useActiveWalk } from "../../Providers/RunState";
import { useRound } from "../Walk/useRound";
import { useWalkActions } from "../Walk/useWalkActions";

interface WalkButtons {
  check: ButtonProps;
  /** Only while there is something to update, and no walk is doing it. */
  update?: ButtonProps;
  /** The walk that is the page's next step, if one is. */
  filled?: "check" | "update";
  isInRound: boolean;
  isWalking: boolean;
}

/** A page's two walks. A round that was begun comes first, since a check also updates. */
export function useWalkButtons(
  target: GroupOrSite,
  tally: LampTally,
  toUpdate: Target[] = [target],
): WalkButtons {
  const { updateAsIWalk, checkAsIWalk } = useWalkActions();
  const isInRound = useRound(target) !== undefined;
  const isChecking = useActiveWalk(target, "check") !== undefined;
  const isWalking = useActiveWalk(target, "update") !== undefined || isChecking;
  const canUpdate = tally.needUpdate > 0 && !isWalking;
  const next = isInRound ? "check" : canUpdate && !isAllReportedDone(tally) ? "update" : undefined;
  const filled = isWalking ? undefined : next;
  return {
    check: {
      label: "Check as I walk",
      icon: "clipboard-check-outline",
      look: filled === "check" ? "main" : "plain",
      disabled: isChecking,
      onPress: () => checkAsIWalk(target),
    },
    update: canUpdate
      ? {
          label: "Update as I walk",
          icon: "walk",
          look: filled === "update" ? "main" : "plain",
          onPress: () => updateAsIWalk(toUpdate),
        }
      : undefined,
    filled,
    isInRound,
    isWalking,
  };
}
