import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { z } from "zod";

import { watchPresence, type Presence } from "../../Commands/Discovery";
import { NOT_HEARD } from "../../Commands/LampResult";
import { Button } from "../../Components/Buttons";
import { FactCard, Hint, Notice, type Fact } from "../../Components/Cards";
import { ObstacleNotice } from "../../Components/ObstacleNotice";
import { Page, PageScroll } from "../../Components/Page";
import { TargetPageHeader } from "../../Components/PageHeader";
import { RunCard } from "../../Components/Runs/RunCard";
import { HEALTH_ICONS } from "../../Components/StatusLabels";
import { isBatteryLow } from "../../Lamps/LampHealth";
import type { Device, Reading } from "../../Lamps/Records";
import { findingsOf, membersOf, type Site } from "../../Lamps/Site";
import type { GroupOrLamp } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { usePageRun } from "../../Providers/RunState";
import { dateTimeToSecond, figure, volts } from "../../Wording/Phrases";
import { describeHealthFault } from "../../Wording/StatusText";
import type { PageProps } from "../Routes";
import { GroupResults, type ShownFinding } from "./GroupResults";

const TITLE = "Read Data";

function findingOf(site: Site, { id }: Device): ShownFinding | undefined {
  const findings = findingsOf(site, id);
  const { battery } = findings;
  const reading = site.readings.get(id)?.[0];
  if (battery && isBatteryLow(findings)) {
    const word = describeHealthFault("lowBattery", findings);
    return { word, icon: HEALTH_ICONS.lowBattery, tone: "bad", rank: battery.volts - 1000, at: battery.at };
  }
  return (
    reading && {
      word: `${volts(reading.batteryV)} · ${figure(reading.loadW, 1, "W")}`,
      icon: "battery-outline",
      rank: reading.batteryV ?? Number.MAX_VALUE,
      at: reading.takenAt,
    }
  );
}

function factsOf(
  { batteryV, loadW, energyKWh, co2Kg, co2Estimated, panelV, takenAt }: Reading,
  isLow: boolean,
): Fact[] {
  const panel: Fact[] = panelV === null ? [] : [["Panel", volts(panelV)]];
  return [
    ["Battery", volts(batteryV), isLow ? "bad" : undefined],
    ["Load", figure(loadW, 1, "W")],
    ["Energy used", figure(energyKWh, 2, "kWh")],
    ["CO₂ reduced", figure(co2Kg, 2, "kg") + (co2Estimated ? ", estimated" : "")],
    ...panel,
    ["Read at", dateTimeToSecond(takenAt)],
  ];
}

function parametersOf(json: string): Fact[] {
  return Object.entries(z.record(z.string(), z.string()).parse(JSON.parse(json)));
}

interface ReadingPageProps {
  target: GroupOrLamp;
  runId: number | undefined;
  canRefresh: boolean;
  children: ReactNode;
}

function ReadingPage({ target, runId, canRefresh, children }: ReadingPageProps): ReactElement {
  const { lampActions } = useEngine();
  return (
    <Page
      header={<TargetPageHeader target={target} title={TITLE} />}
      shownRunId={runId}
      footer={
        <Button
          look="main"
          icon="refresh"
          label="Refresh"
          disabled={!canRefresh}
          onPress={() => lampActions.readData(target)}
        />
      }
    >
      {children}
    </Page>
  );
}

function GroupData({ target }: { target: GroupOrLamp }): ReactElement {
  const { lampActions } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  // A group that has findings opens with them: most of its lamps are out of range from any one place.
  const hasFindings = membersOf(site, target.id).some(({ id }) => site.readings.has(id));
  const run = usePageRun(target, ["readData"], hasFindings ? undefined : () => lampActions.readData(target));
  return (
    <ReadingPage target={target} runId={run?.id} canRefresh={!obstacle}>
      <GroupResults
        groupId={target.id}
        back={TITLE}
        run={run}
        findingOf={(device) => findingOf(site, device)}
      >
        <Hint centred>The last battery and load readings, lowest battery first.</Hint>
      </GroupResults>
    </ReadingPage>
  );
}

function LampData({
  target,
  device: { id, hwId, firmware },
}: {
  target: GroupOrLamp;
  device: Device;
}): ReactElement {
  const { scan, clock, isLinked, lampActions } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  const run = usePageRun(target, ["readData"]);
  const [presence, setPresence] = useState<Presence>("unknown");
  const online = presence === "heard" && !obstacle;
  useEffect(
    () => watchPresence(scan, clock, { hwId, isLinked: () => isLinked(hwId) }, setPresence),
    [scan, clock, isLinked, hwId],
  );

  const hasRead = useRef(false);
  useEffect(() => {
    if (!online || hasRead.current) return;
    hasRead.current = true;
    lampActions.readData(target);
  }, [online, lampActions, target]);

  const reading = site.readings.get(id)?.[0];
  const defaults = site.defaults.get(id);
  // Whatever was there at opening, or while the lamp was offline, stays grey until it is read again.
  const [stale, setStale] = useState({ reading, defaults });
  if (!online && (stale.reading !== reading || stale.defaults !== defaults)) setStale({ reading, defaults });
  const greyed = reading === stale.reading;
  return (
    <ReadingPage target={target} runId={run?.id} canRefresh={online}>
      <PageScroll>
        {obstacle && <ObstacleNotice obstacle={obstacle} />}
        {!obstacle && presence === "absent" && (
          <Notice title="Offline" text={`${NOT_HEARD.reason}. Refresh comes back when the lamp is heard.`} />
        )}
        {reading ? (
          <FactCard
            title={greyed ? "Last reading" : "Reading"}
            facts={factsOf(reading, isBatteryLow(findingsOf(site, id)))}
            greyed={greyed}
          />
        ) : (
          <Hint centred>
            {presence === "unknown" && !obstacle ? "Listening for the lamp…" : "No reading yet."}
          </Hint>
        )}
        <FactCard
          title="Default parameters"
          greyed={defaults === stale.defaults}
          facts={[
            ["Firmware", firmware ?? "Unknown"],
            ...(defaults ? parametersOf(defaults.json) : []),
            ["Read at", defaults ? dateTimeToSecond(defaults.readAt) : "Never"],
          ]}
        />
        {run && online && <RunCard run={run} />}
      </PageScroll>
    </ReadingPage>
  );
}

export function ReadData({ route }: PageProps<"ReadData">): ReactElement | undefined {
  const { target } = route.params;
  const device = useSite().devices.get(target.id);
  return target.kind === "group" ? (
    <GroupData target={target} />
  ) : (
    device && <LampData target={target} device={device} />
  );
}
