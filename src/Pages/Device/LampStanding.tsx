import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { Button } from "../../Components/Buttons";
import { Hint, Notice, StatusCard } from "../../Components/Cards";
import { Findings } from "../../Components/Findings";
import { Card, HorizontalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { lampStatusLabel, ModeBadges } from "../../Components/StatusLabels";
import { useAction } from "../../Components/useAction";
import { doubtAbout } from "../../Lamps/LampNeeds";
import { needsUpdate, type LampStatus } from "../../Lamps/LampStatus";
import type { LampSummary } from "../../Lamps/LampSummary";
import { lampNameWarning } from "../../Lamps/Names";
import type { Site } from "../../Lamps/Site";
import { groupTarget, lampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useLampContext } from "../../Providers/EngineState";
import { describeGroupsValues, explainStatus } from "../../Wording/StatusText";
import { Restore } from "../Control/Restore";
import type { Navigator } from "../Routes";
import { useWalkActions } from "../Walk/useWalkActions";

interface LampStandingProps {
  site: Site;
  lamp: LampSummary;
  /** The reason that the page's run gives already. */
  shownFailure: string | undefined;
  /** Stands right under the status, where a small phone shows it too. */
  children: ReactNode;
}

/** Its status and health, and the way to put its settings right. */
export function LampStanding({ site, lamp, shownFailure, children }: LampStandingProps): ReactElement {
  const navigation = useNavigation<Navigator>();
  const { lampActions } = useEngine();
  const { updateThisLamp } = useWalkActions();
  const { device, status, findings } = lamp;
  const { id, name, groupId } = device;
  const returnToGroup = useAction(() => lampActions.returnToGroupSettings(id));
  const keepAsOwn = useAction(() => lampActions.keepAsOwn(id));
  const { now } = useLampContext();
  const explanation = explainStatus(site, device, status, now, shownFailure);
  const groupsValues = describeGroupsValues(site, device, status);
  const nameWarning = lampNameWarning(site, name, groupId, id);
  return (
    <>
      <StatusCard testID="lamp-status" {...lampStatusLabel(lamp)} />
      {explanation !== "" && <Hint centred>{explanation}</Hint>}
      {children}
      {findings.length > 0 && (
        <Notice tone="bad" icon="wrench-outline" title="Needs a visit">
          <Findings site={site} lamp={lamp} />
        </Notice>
      )}
      {nameWarning !== undefined && <Notice title={nameWarning} />}
      {needsUpdate(status) && (
        <Button icon="send-outline" label="Update this lamp" onPress={() => updateThisLamp(id)} />
      )}
      {status.word === "No schedule" && (
        <Button
          look="main"
          icon="calendar-edit"
          label={groupId === null ? "Set a schedule" : "Set the group's schedule"}
          onPress={() =>
            navigation.navigate("LampControl", {
              target: groupId === null ? lampTarget(id) : groupTarget(groupId),
            })
          }
        />
      )}
      {groupsValues !== "" && <Hint centred>{groupsValues}</Hint>}
      <Restore target={lampTarget(id)} lamps={[lamp]} />
      {status.elsewhere.length > 0 && !status.elsewhere.includes("mesh") && (
        <Button icon="tune-variant" label="Keep as its own" onPress={keepAsOwn} />
      )}
      {groupId !== null && status.own.length + status.elsewhere.length > 0 && (
        <Button icon="backup-restore" label="Use the group's settings" onPress={returnToGroup} />
      )}
    </>
  );
}

/** What the lamp is on record as holding. */
export function HeldScheduleCard({ status: { needs } }: { status: LampStatus }): ReactElement {
  const schedule = needs.schedule.observed.value;
  const unsure = {
    schedule: doubtAbout(needs.schedule.observed),
    powerMode: doubtAbout(needs.powerMode.observed),
  };
  return (
    <Card>
      {schedule && !unsure.schedule && <NightChart schedule={schedule} />}
      <HorizontalStack wrap centred testID="lamp-badges">
        <ModeBadges
          schedule={schedule ?? undefined}
          powerMode={needs.powerMode.observed.value ?? undefined}
          noSchedule={schedule === null && !unsure.schedule ? "Holds no schedule" : "Schedule unknown"}
          unsure={unsure}
        />
      </HorizontalStack>
    </Card>
  );
}
