import type { ReactElement } from "react";

import { type Run, failureOf, resultOf } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { findingsOf } from "../../Lamps/LampHealth";
import type { Device } from "../../Lamps/Records";
import { notesOf } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite, useObstacle } from "../../Providers/EngineState";

/** What can be done without the answer of a lamp that `run`, its latest, did not get. */
export function NoAnswerOffer({ device, run }: { device: Device; run?: Run }): ReactElement | undefined {
  const { siteActions, walkActions } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  const perform = useAction((action: () => Promise<void>) => action());
  const offer = (hint: string, label: string, action: () => Promise<void>): ReactElement => (
    <>
      <Hint>{hint}</Hint>
      <Button look="link" tone="bad" label={label} onPress={() => perform(action)} />
    </>
  );
  const progress = run?.lamps.get(device.hwId);
  const isGoing = progress !== undefined && progress.stage !== "ended";
  const stuck = (isGoing ? obstacle : failureOf(progress)) && run?.operation;
  const isLeaveOpen = !isGoing && notesOf(site, device.hwId).leaveSentAt !== undefined;
  const result = resultOf(progress);
  const isListed = findingsOf(site, device).some(({ kind }) => kind === "notAnswering");

  if (stuck === "unbind")
    return offer("It is still bound.", "Unbind anyway", () => siteActions.unbindAnyway(device));
  if (stuck === "check" && result?.status === "timeout" && !result.found?.hasAnswered && !isListed)
    return offer("If you are at the pole, it needs a visit.", "List as Not answering", () =>
      walkActions.listAsNotAnswering(device),
    );
  if ((stuck === "leave" || isLeaveOpen) && device.groupId !== null)
    return offer(
      isLeaveOpen ? "It leaves when it next answers." : "It stays in its group.",
      "Remove anyway",
      () => siteActions.removeAnyway(device.id),
    );
  return undefined;
}
