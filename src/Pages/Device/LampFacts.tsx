import type { ReactElement } from "react";

import { FactCard, Hint, StatusCard, type Fact } from "../../Components/Cards";
import { Card, HorizontalStack } from "../../Components/Layout";
import { ModeBadges, STATUS_LABELS } from "../../Components/StatusLabels";
import { NightChart } from "../../Components/NightChart";
import { isOwedLeave, memberStatus } from "../../Lamps/LampStatus";
import type { Device, Setting } from "../../Lamps/Records";
import { heldSchedule } from "../../Lamps/Schedule";
import { groupOf, notesOf, type Site } from "../../Lamps/Site";
import { dateTime, MODE_NAMES, POWER_MODE_NAMES } from "../../Wording/Phrases";
import { useUtcOffset } from "../../Providers/EngineState";
import { explainMember } from "../../Wording/StatusText";

interface LampProps {
  site: Site;
  device: Device;
}

const DOUBT_WORDS = { unanswered: "unsure, no answer", file: "unsure, from a file" };

/** Its status in its group, and the settings that it acknowledged. */
export function LampStanding({ site, device }: LampProps): ReactElement {
  const utcOffsetMin = useUtcOffset();
  const group = groupOf(site, device);
  const notes = notesOf(site, device.id);
  const status = group && memberStatus(site, group, device, utcOffsetMin);
  const schedule = heldSchedule(site, device);
  return (
    <>
      <StatusCard
        {...(status ? STATUS_LABELS[status.word] : { word: "In no group", icon: "lightbulb-outline" })}
      />
      {status && <Hint centred>{explainMember({ device, notes, status })}</Hint>}
      <HorizontalStack wrap centred testID="lamp-badges">
        <ModeBadges
          mode={schedule?.mode}
          powerMode={device.powerMode ?? undefined}
          noMode="Schedule unknown"
          unsure={notes.doubts}
        />
      </HorizontalStack>
      {schedule && !notes.doubts.schedule && (
        <Card>
          <NightChart schedule={schedule} />
        </Card>
      )}
    </>
  );
}

export function LampFacts({ site, device }: LampProps): ReactElement {
  const { doubts } = notesOf(site, device.id);
  const held = (label: string, setting: Setting, value: string): Fact => {
    const doubt = doubts[setting];
    return doubt ? [label, `${value} (${DOUBT_WORDS[doubt]})`, "bad"] : [label, value];
  };
  const { mode, powerMode, lastSyncAt, lastSeenAt, meshAddress } = device;
  return (
    <>
      <FactCard
        title="What it acknowledged"
        facts={[
          held("Schedule", "schedule", mode ? MODE_NAMES[mode] : "Unknown"),
          held("Output", "powerMode", powerMode ? POWER_MODE_NAMES[powerMode] : "Unknown"),
          held("Last sync", "clock", lastSyncAt ? dateTime(lastSyncAt) : "Never"),
          held(
            "Mesh address",
            "mesh",
            isOwedLeave(site, device) ? "Leaves at next contact" : String(meshAddress ?? "None"),
          ),
        ]}
      />
      <FactCard
        title="Controller"
        facts={[
          ["Group", groupOf(site, device)?.name ?? "None"],
          ["MAC", device.hwId],
          ["Firmware", device.firmware ?? "Unknown"],
          ["Last heard", lastSeenAt ? dateTime(lastSeenAt) : "Never"],
        ]}
      />
    </>
  );
}
