import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Hint, Notice, StatusCard } from "../../Components/Cards";
import { HealthFaults } from "../../Components/HealthFaults";
import { Card, HorizontalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { lampStatusLabel, ModeBadges } from "../../Components/StatusLabels";
import { useAction } from "../../Components/useAction";
import { needsUpdate } from "../../Lamps/LampStatus";
import type { LampSummary } from "../../Lamps/LampSummary";
import { heldSchedule } from "../../Lamps/LightingValues";
import { lampNameWarning } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { findingsOf, notesOf, type Site } from "../../Lamps/Site";
import { lampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { explainStatus } from "../../Wording/StatusText";
import { useWalkActions } from "../Walk/useWalkActions";

/** Its status and health, and the way to put its settings right. */
export function LampStanding({ site, lamp }: { site: Site; lamp: LampSummary }): ReactElement {
  const { lampActions } = useEngine();
  const { sendToTheRest } = useWalkActions();
  const { device, status, faults } = lamp;
  const returnToGroup = useAction(() => lampActions.returnToGroupSettings(device.id));
  const explanation = explainStatus(status, notesOf(site, device.id));
  const nameWarning = lampNameWarning(site, device.name, device.groupId, device.id);
  return (
    <>
      <StatusCard testID="lamp-status" {...lampStatusLabel(lamp)} />
      {explanation !== "" && <Hint centred>{explanation}</Hint>}
      {faults.length > 0 && (
        <Notice tone="bad" icon="wrench-outline" title="Needs a visit">
          <HealthFaults faults={faults} findings={findingsOf(site, device.id)} />
        </Notice>
      )}
      {nameWarning !== undefined && <Notice title={nameWarning} />}
      {needsUpdate(status) && (
        <Button
          icon="send-outline"
          label="Update this lamp"
          onPress={() => sendToTheRest([lampTarget(device.id)])}
        />
      )}
      {device.groupId !== null && status.word !== "Confirmed" && (
        <Button icon="backup-restore" label="Use the group's settings" onPress={returnToGroup} />
      )}
    </>
  );
}

/** What the lamp is on record as holding. */
export function HeldScheduleCard({ site, device }: { site: Site; device: Device }): ReactElement {
  const notes = notesOf(site, device.id);
  const schedule = heldSchedule(site, device);
  return (
    <Card>
      {schedule && !notes.schedule.doubt && <NightChart schedule={schedule} />}
      <HorizontalStack wrap centred testID="lamp-badges">
        <ModeBadges
          schedule={schedule}
          powerMode={device.powerMode ?? undefined}
          noSchedule={notes.schedule.checkedAt && !notes.schedule.doubt ? "No schedule" : "Schedule unknown"}
          unsure={{ schedule: notes.schedule.doubt, powerMode: notes.powerMode.doubt }}
        />
      </HorizontalStack>
    </Card>
  );
}
