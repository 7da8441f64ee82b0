import { useMemo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { isRunFor, type Operation } from "../../Commands/Run";
import { Button, ButtonPair, IconButton } from "../../Components/Buttons";
import { StatusCard } from "../../Components/Cards";
import { LampStatusRow } from "../../Components/LampRow";
import { Card, HorizontalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { RunCard } from "../../Components/Runs/RunCard";
import { StreetDrawing } from "../../Components/StreetDrawing";
import { Hint } from "../../Components/ThemedText";
import { byNeedForAttention, tallyLamps, type LampSummary } from "../../Lamps/LampSummary";
import { groupTarget } from "../../Lamps/Target";
import { useLampLabel, useLampSummaries, useNameOf, useSite } from "../../Providers/EngineState";
import { useCurrentRun } from "../../Providers/RunState";
import { SIZE } from "../../Providers/Theme";
import { reportedDoneText } from "../../Wording/StatusText";
import { ActionGrid } from "../Control/ActionGrid";
import { useOpenLamp } from "../Device/useOpenLamp";
import type { PageProps } from "../Routes";
import { LampAlerts } from "../Walk/LampAlerts";
import { RoundStatus, FinishedRound } from "../Walk/RoundStatus";
import { useWalkActions } from "../Walk/useWalkActions";
import { tallyLabel, GroupBadges } from "./GroupLabels";
import { useWalkButtons } from "./useWalkButtons";

const WRITES: Operation[] = ["writeSchedule", "writePowerMode"];
const SHOWN_RUNS: Operation[] = [...WRITES, "update", "check"];
/** In a lower window the drawing would push the lamps themselves out of view. */
const DRAWING_WINDOW_HEIGHT = 800;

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
  const walks = useWalkButtons(target, run && WRITES.includes(run.operation) ? run.targets : [target]);
  const back = useNameOf(target);
  const openLamp = useOpenLamp(back);
  const hasRoomToDraw = useWindowDimensions().height >= DRAWING_WINDOW_HEIGHT;
  const group = site.groups.get(groupId);
  if (!group) return null;

  const isEmpty = lamps.length === 0;
  const { check, update, round } = walks;
  // A walk before there is a schedule would have to be walked again.
  const needsSchedule = group.mode === null && !isEmpty && !round;
  const look = needsSchedule ? "plain" : walks.isNext ? undefined : "main";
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
      back="Home"
      title={group.name}
      header={
        <HorizontalStack centred style={styles.status}>
          <StatusCard testID="group-status" {...tallyLabel(tally)} />
          <IconButton
            icon="share-variant-outline"
            label="Share report"
            disabled={isEmpty}
            onPress={() => shareReport(target)}
          />
        </HorizontalStack>
      }
      shownRunId={run?.id}
      footer={
        check && !isEmpty ? (
          <ButtonPair
            first={{ ...check, look: look ?? check.look }}
            second={update && { ...update, look: look ?? update.look }}
          />
        ) : undefined
      }
    >
      <PageList
        data={rows}
        keyExtractor={({ device }) => device.id}
        renderItem={renderMember}
        ListFooterComponent={
          <Button
            look="link"
            label="Command log"
            onPress={() => navigation.navigate("CommandLog", { target })}
          />
        }
      >
        {hasRoomToDraw && !isEmpty && <StreetDrawing lamps={lamps} unchecked={round?.unchecked} />}
        <HorizontalStack wrap centred>
          <GroupBadges site={site} group={group} />
        </HorizontalStack>
        <Hint centred>{!round && reportedDoneText(tally)}</Hint>
        {needsSchedule && (
          <Button
            look="main"
            label="Set a schedule"
            onPress={() => navigation.navigate("LampControl", { target })}
          />
        )}
        {round && (
          <Card>
            <RoundStatus target={target} round={round} />
          </Card>
        )}
        <FinishedRound target={target} />
        <ActionGrid target={target} groupId={groupId} isEmpty={isEmpty} />
        {run && <RunCard run={run} page={target} />}
        <LampAlerts target={target} lamps={lamps} back={back} />
        {isEmpty && <Hint centred>Add bound lamps under Mesh Setting, or scan for new ones.</Hint>}
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({ status: { paddingLeft: SIZE.touch, paddingBottom: 4, columnGap: 0 } });
