import { useState, type ReactElement } from "react";

import { failureOf, isRunFor, resultOf, type LampProgress, type Run } from "../../Commands/Run";
import { Button, IconButton } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { Card, HorizontalStack, VerticalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { AddRow } from "../../Components/Rows";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import { PausedRunNotice, RunSummary } from "../../Components/Runs/RunCard";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { membersOf, notesOf, type Site } from "../../Lamps/Site";
import { groupTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { currentRunAmong, useRuns, useShownProgress } from "../../Providers/RunState";
import { describeMeshPlace } from "../../Wording/StatusText";
import type { PageProps } from "../Routes";

interface MeshRowProps {
  site: Site;
  device: Device;
  isMember: boolean;
  /** Its latest join or leave. */
  run: Run | undefined;
  progress: LampProgress | undefined;
}

function MeshRow({ site, device, isMember, run, progress }: MeshRowProps): ReactElement {
  const { siteActions } = useEngine();
  const obstacle = useObstacle();
  const leave = useAction(() => siteActions.leave(device));
  const removeAnyway = useAction(() => siteActions.removeAnyway(device.id));
  const { isLeaving, mesh } = notesOf(site, device.id);
  const isLeave = run?.operation.type === "leave";
  const isDoneSince = isLeave
    ? !isMember && !site.owedLeaves.has(device.hwId)
    : device.meshAddress !== null && !mesh.doubt;
  const isPending = progress !== undefined && progress.stage !== "ended";
  const isStuck = isPending
    ? isLeave && obstacle !== undefined
    : isLeaving || (isLeave && failureOf(progress) !== undefined);
  return (
    <Card testID={`mesh-${device.hwId}`}>
      <HorizontalStack>
        <VerticalStack>
          <ThemedText kind="row">{device.name}</ThemedText>
          <Hint>{isMember ? describeMeshPlace(site, device) : "Left the group"}</Hint>
        </VerticalStack>
        {isMember && <IconButton icon="close" label={`Remove ${device.name}`} onPress={leave} />}
      </HorizontalStack>
      {run && progress && !(failureOf(progress) && isDoneSince) && (
        <LampProgressRow runId={run.id} progress={progress} retryName={device.name} />
      )}
      {isMember && isStuck && <Button look="link" tone="bad" label="Remove anyway" onPress={removeAnyway} />}
    </Card>
  );
}

export function MeshSetting({ navigation, route }: PageProps<"MeshSetting">): ReactElement {
  const { groupId, back } = route.params;
  const site = useSite();
  const [runsBefore] = useState(useEngine().runs.getState());
  const allRuns = useRuns();
  const shownProgress = useShownProgress();
  const runOf = ({ hwId }: Device): Run | undefined =>
    allRuns.find(
      (run) =>
        run.lamps.has(hwId) &&
        (run.operation.type === "leave" || isRunFor(run, groupTarget(groupId), ["join"])),
    );
  // A lamp that leaves keeps its row while the page is open, so that no other moves under a finger.
  const leftJustNow = membersOf(site, null).filter((device) => {
    const run = runOf(device);
    return run && !runsBefore.includes(run) && resultOf(run.lamps.get(device.hwId));
  });
  const lamps = sortByName([...membersOf(site, groupId), ...leftJustNow]);
  const ownRuns = new Set(lamps.map(runOf));
  const shownRun = currentRunAmong(allRuns.filter((run) => ownRuns.has(run) && !runsBefore.includes(run)));
  const renderLamp = ({ item }: { item: Device }): ReactElement => {
    const run = runOf(item);
    return (
      <MeshRow
        site={site}
        device={item}
        isMember={item.groupId === groupId}
        run={run}
        progress={shownProgress(run, item)}
      />
    );
  };
  return (
    <Page
      header={<PageHeader back={back} title="Mesh Setting" />}
      shownRunId={shownRun?.id}
      footer={shownRun && <RunSummary run={shownRun} showsLamp={false} />}
    >
      <PageList data={lamps} renderItem={renderLamp}>
        <PausedRunNotice run={shownRun} />
        <AddRow label="Add lamps" onPress={() => navigation.navigate("AddMembers", { groupId })} />
        {lamps.length === 0 && <Hint centred>This group has no lamps yet.</Hint>}
      </PageList>
    </Page>
  );
}
