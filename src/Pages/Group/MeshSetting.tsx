import type { ReactElement } from "react";

import { isMissed, isRunOf, type RunView } from "../../Commands/RunView";
import { Button, IconButton } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { ThemedText } from "../../Components/ThemedText";
import { Card, HorizontalStack, VerticalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { AddRow } from "../../Components/Rows";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { notesOf, type Owner, type Site } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useRunOf, useRuns, useSite } from "../../Providers/EngineState";
import type { PageProps } from "../Routes";

const MESH_RUNS = ["join", "leave"] as const;

function placeInMesh(site: Site, device: Device, groupId: string): string {
  if (device.groupId !== groupId) return "Left the group";
  if (device.meshAddress === null) return "Has not joined yet";
  return `Mesh address ${device.meshAddress}${notesOf(site, device.id).doubts.mesh ? ", unsure" : ""}`;
}

interface MeshRowProps {
  device: Device;
  owner: Owner;
  place: string;
  run: RunView | undefined;
}

function MeshRow({ device, owner, place, run }: MeshRowProps): ReactElement {
  const { siteActions } = useEngine();
  const removeAnyway = useAction(() => siteActions.removeAnyway(device.id));
  const result = run?.results.get(device.hwId);
  return (
    <Card testID={`mesh-${device.hwId}`}>
      <HorizontalStack>
        <VerticalStack>
          <ThemedText kind="row">{device.name}</ThemedText>
          <Hint>{place}</Hint>
        </VerticalStack>
        {device.groupId === owner.id && (
          <IconButton
            icon="close"
            label={`Remove ${device.name}`}
            onPress={() => siteActions.leave(device, owner)}
          />
        )}
      </HorizontalStack>
      {run && result && <LampProgressRow runId={run.id} result={result} retryName={device.name} />}
      {run?.kind === "leave" && result && isMissed(result) && (
        <Button look="link" tone="bad" label="Remove anyway" onPress={removeAnyway} />
      )}
    </Card>
  );
}

export function MeshSetting({ navigation, route }: PageProps<"MeshSetting">): ReactElement {
  const { groupId, back } = route.params;
  const owner: Owner = { type: "group", id: groupId };
  const site = useSite();
  const runs = useRuns().filter((run) => isRunOf(run, owner, MESH_RUNS));
  const shownRun = useRunOf(owner, MESH_RUNS);
  const lamps = sortByName(
    [...site.devices.values()].filter(
      (device) => device.groupId === groupId || shownRun?.results.has(device.hwId),
    ),
  );
  return (
    <Page header={<PageHeader back={back} title="Mesh Setting" />} shownRunId={shownRun?.id}>
      <PageList
        data={lamps}
        renderItem={({ item }) => (
          <MeshRow
            device={item}
            owner={owner}
            place={placeInMesh(site, item, groupId)}
            run={runs.find((run) => run.results.has(item.hwId))}
          />
        )}
      >
        <AddRow label="Add lamps" onPress={() => navigation.navigate("AddMembers", { groupId })} />
        {shownRun && <RunCard run={shownRun} />}
        {lamps.length === 0 && <Hint centred>This group has no lamps yet.</Hint>}
      </PageList>
    </Page>
  );
}
