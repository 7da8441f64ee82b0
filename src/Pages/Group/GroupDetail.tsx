import { useCallback, useEffect, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View, type FlatList } from "react-native";

import type { RunKind } from "../../Commands/Operation";
import { Button } from "../../Components/Buttons";
import { Hint, StatusCard } from "../../Components/Cards";
import { ThemedText } from "../../Components/ThemedText";
import { Card, HorizontalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { ActionRow } from "../../Components/Rows";
import { RunCard } from "../../Components/Runs/RunCard";
import { addToTally, EMPTY_TALLY, rosterOf, type Member } from "../../Lamps/LampStatus";
import { wantedSchedule } from "../../Lamps/Schedule";
import type { Owner } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useRunOf, useSite, useUtcOffset } from "../../Providers/EngineState";
import { ControlRows } from "../Control/ControlRows";
import type { PageProps } from "../Routes";
import { GroupBadges, tallyLabel } from "./GroupLabels";
import { MemberRow } from "./MemberRow";
import { explainMember } from "../../Wording/StatusText";

const SHOWN_RUNS: RunKind[] = ["schedule", "powerMode", "catchUp", "walk"];

export function GroupDetail({ navigation, route }: PageProps<"GroupDetail">): ReactElement | null {
  const { groupId } = route.params;
  const owner = useMemo((): Owner => ({ type: "group", id: groupId }), [groupId]);
  const { lampActions } = useEngine();
  const site = useSite();
  const utcOffsetMin = useUtcOffset();
  const group = site.groups.get(groupId);
  const run = useRunOf(owner, SHOWN_RUNS);
  const walking = useRunOf(owner, ["walk"])?.running ?? false;
  const members = useMemo(
    () => (group ? rosterOf(site, group, utcOffsetMin) : []),
    [site, group, utcOffsetMin],
  );
  const back = group?.name ?? "";
  const openLamp = useCallback(
    (deviceId: string) => navigation.navigate("DeviceDetail", { deviceId, back }),
    [navigation, back],
  );
  const openMesh = useCallback(
    () => navigation.navigate("MeshSetting", { groupId, back }),
    [navigation, groupId, back],
  );
  const list = useRef<FlatList<Member>>(null);

  const topHeight = useRef(0);
  const runId = run?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [runId]);
  if (!group) return null;

  const tally = members.reduce(addToTally, EMPTY_TALLY);
  const schedule = wantedSchedule(site, group);
  const renderMember = ({ item }: { item: Member }): ReactElement => {
    const result = run?.results.get(item.device.hwId);
    const explanation = explainMember(item, result && "error" in result ? result.error : undefined);
    return (
      <MemberRow
        device={item.device}
        word={item.status.word}
        {...{ explanation, result }}
        runId={runId}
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
      shownRunId={runId}
    >
      <PageList
        ref={list}
        onTopLayout={({ nativeEvent }) => (topHeight.current = nativeEvent.layout.height)}
        data={members}
        keyExtractor={({ device }) => device.id}
        renderItem={renderMember}
      >
        <HorizontalStack wrap centred>
          <GroupBadges site={site} group={group} />
        </HorizontalStack>
        {schedule && (
          <Card>
            <NightChart schedule={schedule} />
          </Card>
        )}
        {run && (
          <RunCard
            run={run}
            onShowLamps={() => list.current?.scrollToOffset({ offset: topHeight.current })}
          />
        )}
        {tally.owed > 0 && !walking && (
          <HorizontalStack wrap>
            <Button
              look="main"
              icon="walk"
              label="Update as I walk"
              style={styles.catchUp}
              onPress={() => lampActions.updateAsIWalk(groupId)}
            />
            <Button
              icon="send-outline"
              label="Send to the rest"
              style={styles.catchUp}
              onPress={() => lampActions.sendToTheRest(groupId)}
            />
          </HorizontalStack>
        )}
        <ControlRows owner={owner} navigation={navigation} onMesh={openMesh} />
        <ActionRow
          icon="history"
          label="Command log"
          onPress={() => navigation.navigate("CommandLog", { groupId })}
        />
        <ThemedText kind="section">Lamps</ThemedText>
        {members.length === 0 && (
          <Hint>No lamps in this group yet. Add bound ones under Mesh Setting, or scan for new ones.</Hint>
        )}
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: 8 },
  catchUp: { flexGrow: 1, marginVertical: 2 },
});
