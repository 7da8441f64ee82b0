import { useState, type ReactElement } from "react";

import { failureOf, isRunFor, type Run } from "../../Commands/Run";
import { Button, ButtonPair, IconButton } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { Card, HorizontalStack, VerticalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { TargetPageHeader } from "../../Components/PageHeader";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import { PausedRunNotice, RunSummary } from "../../Components/Runs/RunCard";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import type { LampStatus } from "../../Lamps/LampStatus";
import { summarizeLamp, tallyLamps } from "../../Lamps/LampSummary";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { notesOf, type Site } from "../../Lamps/Site";
import { groupTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import {
  useLampContext,
  useLampLabel,
  useLampSummaries,
  useObstacle,
  useSite,
} from "../../Providers/EngineState";
import { currentRunAmong, useRuns } from "../../Providers/RunState";
import { describeMeshPlace } from "../../Wording/StatusText";
import type { PageProps } from "../Routes";
import { useWalkButtons } from "./useWalkButtons";

interface MeshRowProps {
  site: Site;
  device: Device;
  status: LampStatus;
  name: string;
  isMember: boolean;
  /** Its latest join or leave. */
  run: Run | undefined;
  onRemove: () => void;
}

function MeshRow({ site, device, status, name, isMember, run, onRemove }: MeshRowProps): ReactElement {
  const { siteActions } = useEngine();
  const obstacle = useObstacle();
  const remove = useAction((isForced: boolean) => {
    onRemove();
    return isForced ? siteActions.removeAnyway(device.id) : siteActions.leave(device);
  });
  const progress = run?.lamps.get(device.hwId);
  const isLeave = run?.operation === "leave";
  const isStuck =
    progress && progress.stage !== "ended"
      ? isLeave && obstacle !== undefined
      : notesOf(site, device.hwId).leaveSentAt !== undefined ||
        (isLeave && failureOf(progress) !== undefined);
  const outside = status.owed.includes("mesh")
    ? "Removed. It leaves the mesh at the next contact"
    : "Left the group";
  return (
    <Card testID={`mesh-${device.hwId}`}>
      <HorizontalStack>
        <VerticalStack>
          <ThemedText kind="row">{name}</ThemedText>
          <Hint>{isMember ? describeMeshPlace(status) : outside}</Hint>
        </VerticalStack>
        {isMember && <IconButton icon="close" label={`Remove ${name}`} onPress={() => remove(false)} />}
      </HorizontalStack>
      {run && progress && <LampProgressRow runId={run.id} progress={progress} />}
      {isMember && isStuck && (
        <Button look="link" tone="bad" label="Remove anyway" onPress={() => remove(true)} />
      )}
    </Card>
  );
}

function newestIdOf(runs: Run[]): number {
  return Math.max(0, ...runs.map(({ id }) => id));
}

export function MeshSetting({ navigation, route }: PageProps<"MeshSetting">): ReactElement {
  const { groupId, back } = route.params;
  const target = groupTarget(groupId);
  const site = useSite();
  const context = useLampContext();
  const labelOf = useLampLabel();
  const members = useLampSummaries(target);
  const { update } = useWalkButtons(target, tallyLamps(site, members));
  const allRuns = useRuns();
  // The summary is of the user's last step here, and never of one before it.
  const [idBeforeStep, setIdBeforeStep] = useState(newestIdOf(allRuns));
  // A lamp that leaves keeps its row while the page is open, so that no other moves under a finger.
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const lamps = sortByName(
    [...site.devices.values()].filter(
      (device) => device.groupId === groupId || removedIds.includes(device.id),
    ),
  );
  const runs = allRuns.filter(
    (run) => run.operation === "leave" || (run.id > idBeforeStep && isRunFor(run, target, ["update"])),
  );
  const shownRun = currentRunAmong(
    runs.filter((run) => run.id > idBeforeStep && lamps.some(({ hwId }) => run.lamps.has(hwId))),
  );
  const isJoinOwed = members.some(({ status }) => status.owed.includes("mesh"));

  const renderLamp = ({ item }: { item: Device }): ReactElement => (
    <MeshRow
      site={site}
      device={item}
      status={summarizeLamp(site, item, context).status}
      name={labelOf(item)}
      isMember={item.groupId === groupId}
      run={runs.find((run) => run.lamps.has(item.hwId))}
      onRemove={() => {
        setIdBeforeStep(newestIdOf(allRuns));
        setRemovedIds([...removedIds, item.id]);
      }}
    />
  );
  const walk = isJoinOwed && update ? <Button {...update} /> : undefined;
  return (
    <Page
      header={<TargetPageHeader target={target} back={back} title="Mesh Setting" />}
      shownRunId={shownRun?.id}
      footer={
        (shownRun ?? walk) && (
          <>
            {shownRun && (
              <RunSummary
                run={shownRun}
                page={shownRun.operation === "update" ? target : undefined}
                hasOwnRows
              />
            )}
            {walk}
          </>
        )
      }
    >
      <PageList data={lamps} renderItem={renderLamp}>
        <PausedRunNotice run={shownRun} />
        <ButtonPair
          first={{
            label: "Add lamps",
            icon: "plus",
            onPress: () => navigation.navigate("AddMembers", { groupId }),
          }}
          second={{
            label: "Move lamps",
            icon: "arrow-right",
            disabled: members.length === 0,
            onPress: () => navigation.navigate("MoveLamps", { groupId }),
          }}
        />
        {lamps.length === 0 && <Hint centred>This group has no lamps yet.</Hint>}
      </PageList>
    </Page>
  );
}
