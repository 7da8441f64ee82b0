import { useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { OperationType } from "../../Commands/Operation";
import { isRunFor, isRunning } from "../../Commands/Run";
import { Button, ButtonPair, IconButton } from "../../Components/Buttons";
import { Hint, StatusCard } from "../../Components/Cards";
import { Card, HorizontalStack, layout } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { PausedRunNotice, RunCard } from "../../Components/Runs/RunCard";
import { ThemedText } from "../../Components/ThemedText";
import { byNeedForAttention, tallyLamps, type LampSummary } from "../../Lamps/LampSummary";
import { openRoundOf } from "../../Lamps/Round";
import { findingsOf, notesOf } from "../../Lamps/Site";
import { groupTarget } from "../../Lamps/Target";
import { useLampSummaries, useSite } from "../../Providers/EngineState";
import { useActiveWalk, useCurrentRun, useShownProgress } from "../../Providers/RunState";
import { ActionGrid } from "../Control/ActionGrid";
import type { PageProps } from "../Routes";
import { NeedsVisitRow } from "../Walk/NeedsVisit";
import { RoundStatus } from "../Walk/RoundStatus";
import { useWalkActions } from "../Walk/useWalkActions";
import { tallyLabel } from "./GroupLabels";
import { GroupOverview } from "./GroupOverview";
import { MemberRow } from "./MemberRow";

const SHOWN_RUNS: OperationType[] = ["writeSchedule", "writePowerMode", "catchUp", "check"];

export function GroupDetail({ navigation, route }: PageProps<"GroupDetail">): ReactElement | null {
  const { groupId } = route.params;
  const target = useMemo(() => groupTarget(groupId), [groupId]);
  const { updateAsIWalk, sendToTheRest, checkAsIWalk, shareReport } = useWalkActions();
  const site = useSite();
  const lamps = useLampSummaries(target);
  const rows = useMemo(() => [...lamps].sort(byNeedForAttention), [lamps]);
  const run = useCurrentRun(
    (each) => isRunFor(each, target, SHOWN_RUNS) && lamps.some(({ device }) => each.lamps.has(device.hwId)),
  );
  const shownProgress = useShownProgress();
  const walk = useActiveWalk();
  const group = site.groups.get(groupId);
  const back = group?.name ?? "";
  const openLamp = useCallback(
    (deviceId: string) => navigation.navigate("DeviceDetail", { deviceId, back }),
    [navigation, back],
  );
  const openMesh = useCallback(
    () => navigation.navigate("MeshSetting", { groupId, back }),
    [navigation, groupId, back],
  );
  if (!group) return null;

  const tally = tallyLamps(lamps);
  const openRound = openRoundOf(site);
  const round = openRound?.targets.some(({ kind, id }) => kind === "site" || id === groupId)
    ? openRound
    : undefined;
  const isWalking = walk !== undefined && isRunFor(walk, target, SHOWN_RUNS);
  const isChecking = isWalking && walk.operation.type === "check" && round !== undefined;
  const isCheck = run?.operation.type === "check";
  const canUpdate = tally.needUpdate > 0 && !isWalking;
  // After a Save for several groups, the walk is for all of them.
  const toUpdate = run?.operation.type === "writeSchedule" ? run.targets : [target];

  const renderMember = ({ item }: { item: LampSummary }): ReactElement => {
    const { id, name } = item.device;
    return (
      <MemberRow
        lamp={item}
        notes={notesOf(site, id)}
        findings={findingsOf(site, id)}
        runId={run?.id}
        progress={shownProgress(run, item.device)}
        retryName={isCheck ? undefined : name}
        onOpen={openLamp}
      />
    );
  };

  return (
    <Page
      header={
        <>
          <PageHeader back="Home" title={group.name} />
          <View style={styles.status}>
            <StatusCard testID="group-status" {...tallyLabel(tally)} />
          </View>
        </>
      }
      shownRunId={run?.id}
      footer={
        lamps.length > 0 && !isChecking ? (
          <ButtonPair
            first={{
              label: "Check as I walk",
              icon: "clipboard-check-outline",
              look: isWalking || (canUpdate && !round) ? "plain" : "main",
              onPress: () => checkAsIWalk(target),
            }}
            second={
              canUpdate
                ? {
                    label: "Update as I walk",
                    icon: "walk",
                    look: round ? "plain" : "main",
                    onPress: () => updateAsIWalk(toUpdate),
                  }
                : undefined
            }
          />
        ) : undefined
      }
    >
      <PageList data={rows} keyExtractor={({ device }) => device.id} renderItem={renderMember}>
        <GroupOverview site={site} group={group} lamps={lamps} tally={tally} />
        {round && (
          <Card>
            <RoundStatus progress={round} />
          </Card>
        )}
        <ActionGrid target={target} navigation={navigation} onMesh={openMesh} />
        {run && (isCheck && isRunning(run) ? <PausedRunNotice run={run} /> : <RunCard run={run} />)}
        {tally.needVisit > 0 && (
          <NeedsVisitRow
            testID="needs-visit"
            count={tally.needVisit}
            onPress={() => navigation.navigate("NeedsVisit", { target, back })}
          />
        )}
        <HorizontalStack wrap style={styles.listHeading}>
          <ThemedText kind="section" style={layout.grow}>
            Lamps
          </ThemedText>
          {canUpdate && (
            <Button look="link" isCompact label="Send to the rest" onPress={() => sendToTheRest([target])} />
          )}
          <IconButton icon="share-variant-outline" label="Share report" onPress={() => shareReport(target)} />
          <IconButton
            icon="history"
            label="Command log"
            onPress={() => navigation.navigate("CommandLog", { groupId })}
          />
        </HorizontalStack>
        {lamps.length === 0 && (
          <Hint>No lamps in this group yet. Add bound ones under Mesh Setting, or scan for new ones.</Hint>
        )}
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: 8 },
  listHeading: { columnGap: 0, marginVertical: -10 },
});
