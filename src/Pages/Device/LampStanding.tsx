import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Card, HorizontalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { ModeBadges, LampStatusLabel } from "../../Components/StatusLabels";
import { Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { doubtAbout } from "../../Lamps/LampNeeds";
import { needsUpdate } from "../../Lamps/LampStatus";
import type { LampSummary } from "../../Lamps/LampSummary";
import { lampNameWarning } from "../../Lamps/Names";
import type { Site } from "../../Lamps/Site";
import { lampTarget, groupOrLampOf } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { explainStatus } from "../../Wording/StatusText";
import { Restore } from "../Control/Restore";
import type { Navigator } from "../Routes";
import { useWalkActions } from "../Walk/useWalkActions";

interface LampStandingProps {
  site: Site;
  lamp: LampSummary;
  /** The reason that the page's run gives already. */
  shownFailure: string | undefined;
}

/** The state of its settings, the way to put them right, and what it is on record as holding. */
export function LampStanding({ site, lamp, shownFailure }: LampStandingProps): ReactElement {
  const navigation = useNavigation<Navigator>();
  const { store, lampActions } = useEngine();
  const { updateThisLamp } = useWalkActions();
  const { device, status } = lamp;
  const { id, name, groupId } = device;
  const keepAsOwn = useAction(() => lampActions.keepAsOwn(id));
  const [schedule, powerMode] = [status.needs.schedule.observed, status.needs.powerMode.observed];
  const unsure = { schedule: doubtAbout(schedule), powerMode: doubtAbout(powerMode) };
  return (
    <Card>
      <HorizontalStack centred testID="lamp-status" role="status">
        <LampStatusLabel lamp={lamp} />
      </HorizontalStack>
      <Hint centred>{explainStatus(store, lamp, shownFailure)}</Hint>
      <Hint centred>{lampNameWarning(site, name, groupId, id)}</Hint>
      {needsUpdate(status) && (
        <Button icon="send-outline" label="Update this lamp" onPress={() => updateThisLamp(id)} />
      )}
      {status.word === "No schedule" && (
        <Button
          look="main"
          label={groupId === null ? "Set a schedule" : "Set the group's schedule"}
          onPress={() => navigation.navigate("LampControl", { target: groupOrLampOf(device) })}
        />
      )}
      <Restore target={lampTarget(id)} lamps={[lamp]} />
      {status.elsewhere.length > 0 && !status.elsewhere.includes("mesh") && (
        <Button look="link" label="Keep as its own" onPress={keepAsOwn} />
      )}
      {schedule.value && !unsure.schedule && <NightChart schedule={schedule.value} />}
      <HorizontalStack wrap centred testID="lamp-badges">
        <ModeBadges
          schedule={schedule.value ?? undefined}
          powerMode={powerMode.value ?? undefined}
          noSchedule={schedule.value === null && !unsure.schedule ? "Holds no schedule" : "Schedule unknown"}
          unsure={unsure}
        />
      </HorizontalStack>
    </Card>
  );
}
