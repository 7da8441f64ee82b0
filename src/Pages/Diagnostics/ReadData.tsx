import { useEffect, useRef, useState, type ReactElement } from "react";
import { z } from "zod";

import { watchPresence, type Presence } from "../../Commands/Discovery";
import { NOT_HEARD } from "../../Commands/LampResult";
import { resultOf } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { FactCard, Notice, type Fact } from "../../Components/Cards";
import { FindingsNotice } from "../../Components/Findings";
import { ObstacleNotice } from "../../Components/ObstacleNotice";
import { Page, PageScroll } from "../../Components/Page";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import { FINDING_ICONS } from "../../Components/StatusLabels";
import { Hint } from "../../Components/ThemedText";
import { isAboutBattery } from "../../Lamps/LampHealth";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { Reading } from "../../Lamps/Records";
import { membersOf, observationsOf, type Site } from "../../Lamps/Site";
import type { GroupTarget, LampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite, useLampSummaries } from "../../Providers/EngineState";
import { usePageRun } from "../../Providers/RunState";
import { dateTimeToSecond, figure, volts, dateTime } from "../../Wording/Phrases";
import { describeFinding } from "../../Wording/StatusText";
import type { PageProps } from "../Routes";
import { GroupResults, type LastResult } from "./GroupResults";

const TITLE = "Read Data";

function lastResultOf(site: Site, { device, findings }: LampSummary): LastResult | undefined {
  const finding = findings.find(isAboutBattery);
  const reading = site.readings.get(device.id)?.[0];
  if (finding) {
    const word = describeFinding(site, device, finding);
    return { word, icon: FINDING_ICONS[finding.kind], tone: "bad", rank: 0, when: dateTime(finding.foundAt) };
  }
  return (
    reading && {
      word: `${volts(reading.batteryV)} · ${figure(reading.loadW, 1, "W")}`,
      icon: "battery-outline",
      rank: reading.batteryV ?? Number.MAX_VALUE,
      when: dateTime(reading.takenAt),
    }
  );
}

function factsOf(reading: Reading): (Fact | false)[] {
  const { batteryV, loadW, energyKWh, co2Kg, co2Estimated, panelV, takenAt } = reading;
  return [
    ["Battery", volts(batteryV)],
    ["Load", figure(loadW, 1, "W")],
    ["Energy used", figure(energyKWh, 2, "kWh")],
    ["CO₂ reduced", figure(co2Kg, 2, "kg") + (co2Estimated ? ", estimated" : "")],
    panelV !== null && ["Panel", volts(panelV)],
    ["Read at", dateTimeToSecond(takenAt)],
  ];
}

function parametersOf(json: string): Fact[] {
  return Object.entries(z.record(z.string(), z.string()).parse(JSON.parse(json)));
}

const REFRESH = { look: "main", icon: "refresh", label: "Refresh" } as const;

function GroupData({ target }: { target: GroupTarget }): ReactElement {
  const { lampActions } = useEngine();
  const site = useSite();
  const read = (): number => lampActions.readData(target);
  // A group opens with what is on record: most of its lamps are out of range from any one place.
  const opensWithRecord = membersOf(site, target.id).some(({ id }) => site.readings.has(id));
  const run = usePageRun(target, ["readData"], opensWithRecord ? undefined : read);
  return (
    <Page target={target} title={TITLE} shownRunId={run?.id} footer={<Button {...REFRESH} onPress={read} />}>
      <GroupResults target={target} back={TITLE} run={run} lastResultOf={(lamp) => lastResultOf(site, lamp)}>
        <Hint centred>Battery faults first, and then the lowest battery.</Hint>
      </GroupResults>
    </Page>
  );
}

function LampData({ target, hwId }: { target: LampTarget; hwId: string }): ReactElement {
  const [lamp] = useLampSummaries(target);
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

  const reading = site.readings.get(target.id)?.[0];
  const defaults = site.defaults.get(target.id);
  const progress = run?.lamps.get(hwId);
  const fresh = online ? resultOf(progress)?.found : undefined;
  return (
    <Page
      target={target}
      title={TITLE}
      shownRunId={run?.id}
      footer={
        <>
          {progress && <LampProgressRow progress={progress} isWholeRun />}
          <Button {...REFRESH} disabled={!online} onPress={() => lampActions.readData(target)} />
        </>
      }
    >
      <PageScroll>
        {obstacle && <ObstacleNotice obstacle={obstacle} />}
        {!obstacle && presence === "absent" && (
          <Notice title="Offline" text={`${NOT_HEARD.reason}. Refresh comes back when the lamp is heard.`} />
        )}
        {lamp && <FindingsNotice lamp={lamp} only={isAboutBattery} />}
        {reading ? (
          <FactCard
            title={fresh?.reading ? "Reading" : "Last reading"}
            facts={factsOf(reading)}
            greyed={!fresh?.reading}
          />
        ) : (
          <Hint centred>
            {presence === "unknown" && !obstacle ? "Listening for the lamp…" : "No reading yet."}
          </Hint>
        )}
        <FactCard
          title="Default parameters"
          greyed={!fresh?.defaults}
          facts={[
            ["Firmware", observationsOf(site, hwId).firmware ?? "Unknown"],
            ...(defaults ? parametersOf(defaults.json) : []),
            ["Read at", defaults ? dateTimeToSecond(defaults.readAt) : "Never"],
          ]}
        />
      </PageScroll>
    </Page>
  );
}

export function ReadData({ route }: PageProps<"ReadData">): ReactElement | undefined {
  const { target } = route.params;
  const device = useSite().devices.get(target.id);
  if (target.kind === "group") return <GroupData target={target} />;
  return device && <LampData target={target} hwId={device.hwId} />;
}
