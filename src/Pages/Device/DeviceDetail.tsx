import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";

import { OPERATIONS } from "../../Commands/Operations/OperationTable";
import { failureOf, isRunning, resultOf, type Run } from "../../Commands/Run";
import { Button, ButtonPair } from "../../Components/Buttons";
import { askYesOrNo } from "../../Components/ConfirmHost";
import { FindingsNotice } from "../../Components/Findings";
import { NameDialog } from "../../Components/NameDialog";
import { Page, PageScroll } from "../../Components/Page";
import { ActionRow } from "../../Components/Rows";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { lampNameWarning } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { lampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useLampSummaries, useSite } from "../../Providers/EngineState";
import { useCurrentRun, useEndedBeforeOpening, usePageRun } from "../../Providers/RunState";
import { describeGroupsValues } from "../../Wording/StatusText";
import { ActionGrid } from "../Control/ActionGrid";
import type { PageProps } from "../Routes";
import { IdentifyStatus } from "../Scan/IdentifyStatus";
import { useWalkActions } from "../Walk/useWalkActions";
import { LampFacts } from "./LampFacts";
import { LampStanding } from "./LampStanding";
import { NoAnswerOffer } from "./NoAnswerOffer";

function Unbind({ device }: { device: Device }): ReactElement {
  const { siteActions } = useEngine();
  const unbind = useAction(async () => {
    const text = `This deletes the schedules, readings and test results of ${device.name} from this phone. The lamp goes on lighting as it does now.`;
    if (await askYesOrNo({ title: "Unbind this lamp?", text, yes: "Unbind" }))
      await siteActions.unbind(device);
  });
  return <Button look="link" tone="bad" icon="link-variant-off" label="Unbind" onPress={unbind} />;
}

/** A write, update, check or leave that concerns this lamp and no other. */
function isAboutSettingsOf({ operation, walks, lamps }: Run, deviceId: string): boolean {
  const [first] = lamps.values();
  return (
    OPERATIONS[operation].settings.length > 0 && !walks && lamps.size === 1 && first?.lamp.id === deviceId
  );
}

/** A check that found a fault has done its work, and the lamp's findings tell of it. */
function isStillToBeDone({ lamps }: Run): boolean {
  return [...lamps.values()].some((progress) => failureOf(progress) && !resultOf(progress)?.found?.isChecked);
}

export function DeviceDetail({ navigation, route }: PageProps<"DeviceDetail">): ReactElement | null {
  const { deviceId, back } = route.params;
  const target = lampTarget(deviceId);
  const { lampActions, siteActions } = useEngine();
  const site = useSite();
  const [lamp] = useLampSummaries(target);
  const { checkThisPole } = useWalkActions();
  const returnToGroup = useAction(() => lampActions.returnToGroupSettings(deviceId));
  const endedBeforeOpening = useEndedBeforeOpening();
  const run = useCurrentRun(
    (each) => isAboutSettingsOf(each, deviceId) && (!endedBeforeOpening(each) || isStillToBeDone(each)),
  );
  const identify = usePageRun(target, ["identify"]);
  const scroll = useRef<ScrollView>(null);
  const runId = run?.id;
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [runId]);
  const [renaming, setRenaming] = useState(false);

  const gone = useIsFocused() && !lamp;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);
  if (!lamp) return null;

  const { device, status } = lamp;
  const { groupId, name, hwId } = device;
  return (
    <Page
      back={back}
      title={name}
      shownRunId={identify && isRunning(identify) ? identify.id : runId}
      footer={
        <>
          {identify && <IdentifyStatus progress={identify.lamps.get(hwId)} />}
          <ButtonPair
            first={{ label: "Identify", onPress: () => lampActions.identify(hwId) }}
            second={{
              label: "Check this pole",
              disabled: run?.operation === "check" && isRunning(run),
              onPress: () => checkThisPole(deviceId),
            }}
          />
        </>
      }
    >
      <PageScroll ref={scroll}>
        <FindingsNotice lamp={lamp} />
        {run && (
          <RunCard run={run} page={target}>
            <NoAnswerOffer device={device} run={run} />
          </RunCard>
        )}
        <LampStanding site={site} lamp={lamp} shownFailure={failureOf(run?.lamps.get(hwId))?.reason} />
        <ActionGrid target={target} groupId={groupId} />
        {groupId !== null && status.own.length + status.elsewhere.length > 0 && (
          <ActionRow
            icon="backup-restore"
            label="Use the group's settings"
            detail={describeGroupsValues(site, device)}
            endIcon="send-outline"
            onPress={returnToGroup}
          />
        )}
        <ActionRow
          icon="pencil-outline"
          label="Rename"
          endIcon="dots-horizontal"
          onPress={() => setRenaming(true)}
        />
        <ActionRow
          icon="folder-move-outline"
          label="Move to group"
          onPress={() => navigation.navigate("MoveToGroup", { deviceId })}
        />
        <ActionRow
          icon="swap-horizontal"
          label="Replace controller"
          onPress={() => navigation.navigate("ReplaceController", { deviceId })}
        />
        <ActionRow
          icon="history"
          label="Command log"
          onPress={() => navigation.navigate("CommandLog", { target })}
        />
        <LampFacts site={site} device={device} />
        <Unbind device={device} />
      </PageScroll>
      {renaming && (
        <NameDialog
          title="Rename lamp"
          name={name}
          warningFor={(typed) => lampNameWarning(site, typed, groupId, deviceId)}
          onSave={(typed) => siteActions.renameLamp(deviceId, typed)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Page>
  );
}
