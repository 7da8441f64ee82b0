import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";

import { watchPresence, type Presence } from "../../Commands/Discovery";
import { NOT_HEARD } from "../../Commands/LampResult";
import { succeeded } from "../../Commands/RunView";
import { Button } from "../../Components/Buttons";
import { FactCard, Hint, Notice, type Fact } from "../../Components/Cards";
import { ObstacleNotice } from "../../Components/ObstacleNotice";
import { Page, PageScroll } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { RunCard } from "../../Components/Runs/RunCard";
import { readParameters } from "../../Edits/HistoryEdits";
import type { Device, Reading } from "../../Lamps/Records";
import type { Owner } from "../../Lamps/Site";
import { dateTimeToSecond } from "../../Wording/Phrases";
import { useEngine } from "../../Providers/EngineProvider";
import { useNameOf, useObstacle, useRunOf, useSite } from "../../Providers/EngineState";
import type { PageProps } from "../Routes";
import { GroupResults, type Finding } from "./GroupResults";

function findingOf({ batteryV, loadW, takenAt }: Reading): Finding {
  return {
    word: `${batteryV.toFixed(2)} V · ${loadW.toFixed(1)} W`,
    icon: "battery-outline",
    rank: batteryV,
    at: takenAt,
  };
}

function factsOf({ batteryV, loadW, energyKWh, co2Kg, co2Estimated, panelV, takenAt }: Reading): Fact[] {
  const panel: Fact[] = panelV === null ? [] : [["Panel", `${panelV.toFixed(2)} V`]];
  return [
    ["Battery", `${batteryV.toFixed(2)} V`],
    ["Load", `${loadW.toFixed(1)} W`],
    ["Energy used", `${energyKWh.toFixed(2)} kWh`],
    ["CO₂ reduced", `${co2Kg.toFixed(2)} kg${co2Estimated ? ", estimated" : ""}`],
    ...panel,
    ["Read at", dateTimeToSecond(takenAt)],
  ];
}

interface ReadingPageProps {
  owner: Owner;
  runId: number | undefined;
  canRefresh: boolean;
  children: ReactNode;
}

function ReadingPage({ owner, runId, canRefresh, children }: ReadingPageProps): ReactElement {
  const { lampActions } = useEngine();
  return (
    <Page
      header={<PageHeader back={useNameOf(owner)} title="Read Data" />}
      shownRunId={runId}
      footer={
        <Button
          look="main"
          icon="refresh"
          label="Refresh"
          disabled={!canRefresh}
          onPress={() => lampActions.readData(owner)}
        />
      }
    >
      {children}
    </Page>
  );
}

function GroupData({ owner }: { owner: Owner }): ReactElement {
  const { queue, lampActions } = useEngine();
  const { readings } = useSite();
  const obstacle = useObstacle();
  const run = useRunOf(owner, ["readData"]);
  useEffect(() => {
    if (!queue.isRunning(owner, ["readData"])) lampActions.readData(owner);
  }, [queue, lampActions, owner]);

  const lastFinding = ({ id }: Device): Finding | undefined => {
    const reading = readings.get(id)?.[0];
    return reading && findingOf(reading);
  };
  return (
    <ReadingPage owner={owner} runId={run?.id} canRefresh={!obstacle}>
      <GroupResults groupId={owner.id} run={run} findingOf={lastFinding}>
        <Hint centred>Battery and load, lowest battery first.</Hint>
      </GroupResults>
    </ReadingPage>
  );
}

function LampData({ owner, device: { id, hwId, firmware } }: { owner: Owner; device: Device }): ReactElement {
  const { scan, clock, queue, lampActions } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  const run = useRunOf(owner, ["readData"]);
  const [presence, setPresence] = useState<Presence>("unknown");
  const online = presence === "heard" && !obstacle;
  useEffect(
    () => watchPresence(scan, clock, { hwId, isLinked: () => queue.isLinked(hwId) }, setPresence),
    [scan, clock, queue, hwId],
  );

  const hasRead = useRef(false);
  useEffect(() => {
    if (!online || hasRead.current) return;
    hasRead.current = true;
    lampActions.readData(owner);
  }, [online, lampActions, owner]);

  const reading = site.readings.get(id)?.[0];
  const defaults = site.defaults.get(id);
  const greyed = !online || !succeeded(run);
  return (
    <ReadingPage owner={owner} runId={run?.id} canRefresh={online}>
      <PageScroll>
        {obstacle && <ObstacleNotice obstacle={obstacle} />}
        {!obstacle && presence === "absent" && (
          <Notice title="Offline" text={`${NOT_HEARD}. Refresh comes back when the lamp is heard.`} />
        )}
        {reading ? (
          <FactCard title={greyed ? "Last reading" : "Reading"} facts={factsOf(reading)} greyed={greyed} />
        ) : (
          <Hint centred>
            {presence === "unknown" && !obstacle ? "Listening for the lamp…" : "No reading yet."}
          </Hint>
        )}
        <FactCard
          title="Default parameters"
          greyed={greyed}
          facts={[
            ["Firmware", firmware ?? "Unknown"],
            ...(defaults ? readParameters(defaults.json) : []),
            ["Read at", defaults ? dateTimeToSecond(defaults.readAt) : "Never"],
          ]}
        />
        {run && online && <RunCard run={run} />}
      </PageScroll>
    </ReadingPage>
  );
}

export function ReadData({ route }: PageProps<"ReadData">): ReactElement | undefined {
  const { owner } = route.params;
  const device = useSite().devices.get(owner.id);
  return owner.type === "group" ? (
    <GroupData owner={owner} />
  ) : (
    device && <LampData owner={owner} device={device} />
  );
}
