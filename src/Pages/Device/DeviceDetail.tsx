import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";

import type { RunKind } from "../../Commands/Operation";
import { hasMisses, type RunView } from "../../Commands/RunView";
import { Button } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { useConfirm } from "../../Components/ConfirmHost";
import { ThemedText } from "../../Components/ThemedText";
import { LogCard } from "../../Components/LogCard";
import { NameDialog } from "../../Components/NameDialog";
import { Page, PageScroll } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { ActionRow } from "../../Components/Rows";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { logOf } from "../../Edits/HistoryEdits";
import type { Device } from "../../Lamps/Records";
import type { Owner } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useNewRunOf, useSite } from "../../Providers/EngineState";
import { ControlRows } from "../Control/ControlRows";
import type { PageProps } from "../Routes";
import { LampFacts, LampStanding } from "./LampFacts";

const SHOWN_RUNS: RunKind[] = ["schedule", "powerMode", "join", "leave", "unbind"];
const RECENT_COMMANDS = 8;

/** Offered once a lamp has not answered its leave, since a dead lamp must be removable. */
function GoAheadAnyway({ device, run }: { device: Device; run: RunView }): ReactElement | null {
  const { siteActions } = useEngine();
  const unbinding = run.kind === "unbind";
  const goAhead = useAction(() =>
    unbinding ? siteActions.unbindAnyway(device) : siteActions.removeAnyway(device.id),
  );
  if (!(unbinding || run.kind === "leave") || !hasMisses(run)) return null;
  return (
    <Button look="link" tone="bad" label={unbinding ? "Unbind anyway" : "Remove anyway"} onPress={goAhead} />
  );
}

function Unbind({ device }: { device: Device }): ReactElement {
  const { siteActions } = useEngine();
  const confirm = useConfirm();
  const unbind = useAction(async () => {
    const text = `This deletes the schedules, readings and test results of ${device.name} from this phone. The lamp goes on lighting as it does now.`;
    if (await confirm({ title: "Unbind this lamp?", text, yes: "Unbind" })) await siteActions.unbind(device);
  });
  return <Button look="link" tone="bad" icon="link-variant-off" label="Unbind" onPress={unbind} />;
}

export function DeviceDetail({ navigation, route }: PageProps<"DeviceDetail">): ReactElement | null {
  const { deviceId, back } = route.params;
  const owner: Owner = { type: "device", id: deviceId };
  const { siteActions } = useEngine();
  const site = useSite();
  const device = site.devices.get(deviceId);
  const run = useNewRunOf(owner, SHOWN_RUNS);
  const scroll = useRef<ScrollView>(null);
  const runId = run?.id;
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [runId]);
  const [renaming, setRenaming] = useState(false);

  const gone = useIsFocused() && !device;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);
  if (!device) return null;

  const { groupId, name } = device;
  const move = (): void => navigation.navigate("MoveToGroup", { deviceId });
  const log = logOf(site, new Set([deviceId])).slice(0, RECENT_COMMANDS);
  return (
    <Page header={<PageHeader back={back} title={name} />} shownRunId={runId}>
      <PageScroll ref={scroll}>
        <LampStanding site={site} device={device} />
        {run && (
          <RunCard run={run}>
            <GoAheadAnyway device={device} run={run} />
          </RunCard>
        )}
        <ControlRows
          owner={owner}
          navigation={navigation}
          onMesh={groupId === null ? move : () => navigation.navigate("MeshSetting", { groupId, back: name })}
        />
        <ActionRow
          icon="pencil-outline"
          label="Rename"
          endIcon="dots-horizontal"
          onPress={() => setRenaming(true)}
        />
        <ActionRow icon="folder-move-outline" label="Move to group" onPress={move} />
        <LampFacts site={site} device={device} />
        <ThemedText kind="section">Recent commands</ThemedText>
        {log.length === 0 && <Hint>Nothing has been sent to this lamp lately.</Hint>}
        {log.map((entry) => (
          <LogCard key={entry.id} entry={entry} />
        ))}
        <Unbind device={device} />
      </PageScroll>
      {renaming && (
        <NameDialog
          title="Rename lamp"
          name={name}
          onSave={(typed) => siteActions.renameLamp(deviceId, typed)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Page>
  );
}
