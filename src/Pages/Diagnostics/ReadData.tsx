import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { z } from "zod";

import { watchPresence, type Presence } from "../../Commands/Discovery";
import { NOT_HEARD } from "../../Commands/LampResult";
import { failureOf, hasFailures, type Run } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { FactCard, Hint, Notice, type Fact } from "../../Components/Cards";
import { ObstacleNotice } from "../../Components/ObstacleNotice";
import { Page, PageScroll } from "../../Components/Page";
import { TargetPageHeader } from "../../Components/PageHeader";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import { RunCard } from "../../Components/Runs/RunCard";
import { FINDING_ICONS } from "../../Components/StatusLabels";
import { findingsOf, type Finding } from "../../Lamps/LampHealth";
import type { Device, Reading } from "../../Lamps/Records";
import { membersOf, observationsOf, verdictsOf, type Site } from "../../Lamps/Site";
import { lampsOf, type GroupOrLamp } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { dateTimeToSecond, figure, volts } from "../../Wording/Phrases";
import { describeFinding } from "../../Wording/StatusText";
import type { PageProps } from "../Routes";
import { GroupResults, type LastResult } from "./GroupResults";
import { useRunOfThisOpening } from "./useRunOfThisOpening";

const TITLE = "Read Data";

function isAboutBattery({ kind }: Finding): boolean {
  return kind === "lowBattery" || kind === "batteryTooHigh";
}

function lastResultOf(site: Site, device: Device): LastResult | undefined {
  const finding = findingsOf(site, device).find(isAboutBattery);
  const reading = site.readings.get(device.id)?.[0];
  if (finding) {
    const word = describeFinding(site, device, finding);
    const rank = (reading?.batteryV ?? 0) - 1000;
    return { word, icon: FINDING_ICONS[finding.kind], tone: "bad", rank, at: finding.foundAt };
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
  isBatteryBad: boolean,
): Fact[] {
  const panel: Fact[] = panelV === null ? [] : [["Panel", volts(panelV)]];
  return [
    ["Battery", volts(batteryV), isBatteryBad ? "bad" : undefined],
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
  run: Run | undefined;
  canRefresh: boolean;
  children: ReactNode;
}

function ReadingPage({ target, run, canRefresh, children }: ReadingPageProps): ReactElement {
  const { lampActions } = useEngine();
  const isEmpty = lampsOf(useSite(), [target]).length === 0;
  const failed = target.kind === "lamp" && [...(run?.lamps.values() ?? [])].find(failureOf);
  return (
    <Page
      header={<TargetPageHeader target={target} title={TITLE} />}
      shownRunId={run?.id}
      footer={
        isEmpty ? undefined : (
          <>
            {/* Beside its button, since a long reading would push a failure out of view. */}
            {failed && <LampProgressRow progress={failed} />}
            <Button
              look="main"
              icon="refresh"
              label="Refresh"
              disabled={!canRefresh}
              onPress={() => lampActions.readData(target)}
            />
          </>
        )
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
  // A group opens with what is on record: most of its lamps are out of range from any one place.
  const opensWithRecord = membersOf(site, target.id).some(({ id }) => site.readings.has(id));
  const run = useRunOfThisOpening(
    target,
    ["readData"],
    opensWithRecord ? undefined : () => lampActions.readData(target),
  );
  return (
    <ReadingPage target={target} run={run} canRefresh={!obstacle}>
      <GroupResults
        groupId={target.id}
        back={TITLE}
        run={run}
        lastResultOf={(device) => lastResultOf(site, device)}
      >
        <Hint centred>The last battery and load readings, lowest battery first.</Hint>
      </GroupResults>
    </ReadingPage>
  );
}

function LampData({ target, device: { id, hwId } }: { target: GroupOrLamp; device: Device }): ReactElement {
  const { scan, clock, isLinked, lampActions } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  const run = useRunOfThisOpening(target, ["readData"]);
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
  // Whatever was there at opening, while the lamp was offline or when a Refresh failed, stays grey until it is read again.
  const [stale, setStale] = useState({ reading, defaults });
  const isOutOfTouch = !online || (run !== undefined && hasFailures(run));
  if (isOutOfTouch && (stale.reading !== reading || stale.defaults !== defaults))
    setStale({ reading, defaults });
  const { batteryAtRest, batteryCharge } = verdictsOf(site, hwId);
  const greyed = reading === stale.reading;
  return (
    <ReadingPage target={target} run={run} canRefresh={online}>
      <PageScroll>
        {obstacle && <ObstacleNotice obstacle={obstacle} />}
        {!obstacle && presence === "absent" && (
          <Notice title="Offline" text={`${NOT_HEARD.reason}. Refresh comes back when the lamp is heard.`} />
        )}
        {reading ? (
          <FactCard
            title={greyed ? "Last reading" : "Reading"}
            facts={factsOf(reading, Boolean(batteryAtRest?.isFault || batteryCharge?.isFault))}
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
            ["Firmware", observationsOf(site, hwId).firmware ?? "Unknown"],
            ...(defaults ? parametersOf(defaults.json) : []),
            ["Read at", defaults ? dateTimeToSecond(defaults.readAt) : "Never"],
          ]}
        />
        {run && !isOutOfTouch && <RunCard run={run} />}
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
