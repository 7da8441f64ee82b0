import { useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { isRunFor, isRunning, type Operation } from "../../Commands/Run";
import { Button, ButtonPair, IconButton } from "../../Components/Buttons";
import { Hint, StatusCard } from "../../Components/Cards";
import { LampStatusRow } from "../../Components/LampRow";
import { Card, HorizontalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { AlertRow } from "../../Components/Rows";
import { PausedRunNotice, RunCard } from "../../Components/Runs/RunCard";
import { byNeedForAttention, tallyLamps, type LampSummary } from "../../Lamps/LampSummary";
import { groupTarget } from "../../Lamps/Target";
import { useLampLabel, useLampSummaries, useNameOf, useSite } from "../../Providers/EngineState";
import { useCurrentRun } from "../../Providers/RunState";
import { needVisitText } from "../../Wording/Phrases";
import { ActionGrid } from "../Control/ActionGrid";
import { Restore } from "../Control/Restore";
import { useOpenLamp } from "../Device/useOpenLamp";
import type { PageProps } from "../Routes";
import { RoundStatus } from "../Walk/RoundStatus";
import { useWalkActions } from "../Walk/useWalkActions";
import { lacksSchedule, tallyLabel } from "./GroupLabels";
import { GroupOverview } from "./GroupOverview";
import { useWalkButtons } from "./useWalkButtons";

const WRITES: Operation[] = ["writeSchedule", "writePowerMode"];
const SHOWN_RUNS: Operation[] = [...WRITES, "update", "check"];

export function GroupDetail({ navigation, route }: PageProps<"GroupDetail">): ReactElement | null {
  const { groupId } = route.params;
  const target = useMemo(() => groupTarget(groupId), [groupId]);
  const { shareReport } = useWalkActions();
  const site = useSite();
  const labelOf = useLampLabel();
  const lamps = useLampSummaries(target);
  const rows = useMemo(() => [...lamps].sort(byNeedForAttention), [lamps]);
  const tally = useMemo(() => tallyLamps(site, lamps), [site, lamps]);
  const run = useCurrentRun(
    (each) => isRunFor(each, target, SHOWN_RUNS) && lamps.some(({ device }) => each.lamps.has(device.hwId)),
  );
  // After a choice for several groups, the walk is for all of them.
  const walks = useWalkButtons(target, tally, run && WRITES.includes(run.operation) ? run.targets : [target]);
  const back = useNameOf(target);
  const openLamp = useOpenLamp(back);
  const openMesh = useCallback(
    () => navigation.navigate("MeshSetting", { groupId, back }),
    [navigation, groupId, back],
  );
  const group = site.groups.get(groupId);
  if (!group) return null;

  const isEmpty = lamps.length === 0;
  const { check, update } = walks;
  // A walk before there is a schedule would have to be walked again.
  const next = lacksSchedule(group, tally) && !walks.isInRound ? "schedule" : (walks.filled ?? "check");
  const lookOf = (step: typeof next): "main" | "plain" =>
    step === next && !walks.isWalking ? "main" : "plain";
  const renderMember = ({ item }: { item: LampSummary }): ReactElement => (
    <LampStatusRow
      testID={`member-${item.device.hwId}`}
      lamp={item}
      name={labelOf(item.device)}
      progress={run?.lamps.get(item.device.hwId)}
      onOpen={openLamp}
    />
  );

  return (
    <Page
      header={
        <>
          <PageHeader back="Home" title={group.name} />
          <HorizontalStack spread style={styles.status}>
            <IconButton
              icon="history"
              label="Command log"
              onPress={() => navigation.navigate("CommandLog", { target })}
            />
            <StatusCard testID="group-status" {...tallyLabel(group, tally)} />
            <IconButton
              icon="share-variant-outline"
              label="Share report"
              disabled={isEmpty}
              onPress={() => shareReport(target)}
            />
          </HorizontalStack>
        </>
      }
      shownRunId={run?.id}
      footer={
        isEmpty || check.disabled ? undefined : (
          <ButtonPair
            first={{ ...check, look: lookOf("check") }}
            second={update && { ...update, look: lookOf("update") }}
          />
        )
      }
    >
      <PageList data={rows} keyExtractor={({ device }) => device.id} renderItem={renderMember}>
        <GroupOverview site={site} group={group} lamps={lamps} tally={tally}>
          {lacksSchedule(group, tally) && (
            <Button
              look={lookOf("schedule")}
              label="Set a schedule"
              onPress={() => navigation.navigate("LampControl", { target })}
            />
          )}
        </GroupOverview>
        {walks.isInRound && (
          <Card>
            <RoundStatus target={target} />
          </Card>
        )}
        <ActionGrid target={target} navigation={navigation} onMesh={openMesh} isEmpty={isEmpty} />
        {run &&
          (run.operation === "check" && isRunning(run) ? (
            <PausedRunNotice run={run} />
          ) : (
            <RunCard run={run} page={target} />
          ))}
        {tally.needVisit > 0 && (
          <AlertRow
            testID="needs-visit"
            label={needVisitText(tally.needVisit)}
            onPress={() => navigation.navigate("NeedsVisit", { target, back })}
          />
        )}
        <Restore target={target} lamps={lamps} />
        {isEmpty && <Hint centred>Add bound lamps under Mesh Setting, or scan for new ones.</Hint>}
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: 6, paddingBottom: 4, columnGap: 0 } });
