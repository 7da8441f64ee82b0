import { useState, type ReactElement } from "react";

import { isRunFor } from "../../Commands/Run";
import { Button, ButtonPair, IconButton } from "../../Components/Buttons";
import { askYesOrNo } from "../../Components/ConfirmHost";
import { Card, HorizontalStack, VerticalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import { PausedRunNotice, RunOutcome, RunCard } from "../../Components/Runs/RunCard";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { summarizeLamp } from "../../Lamps/LampSummary";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { groupTarget, lampsOf, lampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useLampLabel, useLampSummaries, useKnowledge } from "../../Providers/EngineState";
import { currentRunAmong, useRuns, useEndedBeforeOpening } from "../../Providers/RunState";
import { describeMeshPlace } from "../../Wording/StatusText";
import { NoAnswerOffer } from "../Device/NoAnswerOffer";
import type { PageProps } from "../Routes";
import { useWalkButtons } from "./useWalkButtons";

export function MeshSetting({ navigation, route }: PageProps<"MeshSetting">): ReactElement {
  const { groupId, back } = route.params;
  const target = groupTarget(groupId);
  const { siteActions } = useEngine();
  const known = useKnowledge();
  const labelOf = useLampLabel();
  const members = useLampSummaries(target);
  const { update } = useWalkButtons(target);
  const endedBeforeOpening = useEndedBeforeOpening();
  // A lamp that leaves keeps its row while the page is open, so that no other moves under a finger.
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const lamps = sortByName(lampsOf(known.site, [target, ...removedIds.map(lampTarget)]));
  const runs = useRuns().filter(
    (run) => !endedBeforeOpening(run) && (run.operation === "leave" || isRunFor(run, target, ["update"])),
  );
  const latest = currentRunAmong(runs);
  const isJoinOwed = members.some(({ status }) => status.owed.includes("mesh"));

  const remove = useAction(async (device: Device) => {
    const text = "It leaves this group, stays bound, and goes on lighting as it does now.";
    if (!(await askYesOrNo({ title: `Remove ${device.name}?`, text, yes: "Remove" }))) return;
    setRemovedIds([...removedIds, device.id]);
    await siteActions.leave(device);
  });
  const renderLamp = ({ item: device }: { item: Device }): ReactElement => {
    const run = runs.find((each) => each.lamps.has(device.hwId));
    const isLastRemoved = run === latest && device.id === removedIds.at(-1);
    const progress = run?.lamps.get(device.hwId);
    return (
      <Card testID={`mesh-${device.hwId}`}>
        <HorizontalStack>
          <VerticalStack>
            <ThemedText kind="row">{labelOf(device)}</ThemedText>
            <Hint>{describeMeshPlace(summarizeLamp(known, device).status)}</Hint>
          </VerticalStack>
          {device.groupId === groupId && (
            <IconButton icon="close" label={`Remove ${labelOf(device)}`} onPress={() => remove(device)} />
          )}
        </HorizontalStack>
        {isLastRemoved && run?.operation === "leave" ? (
          <RunOutcome run={run} />
        ) : (
          progress && <LampProgressRow progress={progress} />
        )}
        <NoAnswerOffer device={device} run={run} />
      </Card>
    );
  };
  return (
    <Page
      target={target}
      back={back}
      title="Mesh Setting"
      shownRunId={latest?.id}
      footer={isJoinOwed && update ? <Button {...update} /> : undefined}
    >
      <PageList data={lamps} renderItem={renderLamp}>
        <ButtonPair
          first={{ label: "Add lamps", onPress: () => navigation.navigate("AddMembers", { groupId }) }}
          second={{
            label: "Move lamps",
            disabled: members.length === 0,
            onPress: () => navigation.navigate("MoveLamps", { groupId }),
          }}
        />
        {latest?.operation === "update" ? (
          <RunCard run={latest} page={target} />
        ) : (
          <PausedRunNotice run={latest} />
        )}
        {lamps.length === 0 && <Hint centred>This group has no lamps yet.</Hint>}
      </PageList>
    </Page>
  );
}
