import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { Icon, ThemedText } from "../../Components/ThemedText";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { StatusLabel } from "../../Components/StatusLabels";
import { Page, PageList } from "../../Components/Page";
import { ActionRow, Row } from "../../Components/Rows";
import { EMPTY_TALLY, tallyGroups, type GroupTally } from "../../Lamps/LampStatus";
import { sortByName } from "../../Lamps/Names";
import type { Device, Group } from "../../Lamps/Records";
import { membersOf, orderedGroups, type Site } from "../../Lamps/Site";
import { counted, dateTime } from "../../Wording/Phrases";
import { useSite, useUtcOffset } from "../../Providers/EngineState";
import { SIZE } from "../../Providers/Theme";
import { GroupBadges, tallyLabel } from "../Group/GroupLabels";
import type { PageProps } from "../Routes";
import { StreetScene } from "./StreetScene";

type Item = string | { group: Group; tally: GroupTally } | Device;

function itemsOf(site: Site, utcOffsetMin: number): Item[] {
  const tallies = tallyGroups(site, utcOffsetMin);
  const groups = orderedGroups(site).map((group) => ({ group, tally: tallies.get(group.id) ?? EMPTY_TALLY }));
  const section = (title: string, items: Item[]): Item[] => (items.length > 0 ? [title, ...items] : []);
  return [...section("Groups", groups), ...section("Ungrouped lamps", sortByName(membersOf(site, null)))];
}

function keyOf(item: Item): string {
  if (typeof item === "string") return item;
  return "group" in item ? `group-${item.group.id}` : `device-${item.hwId}`;
}

export function Home({ navigation }: PageProps<"Home">): ReactElement {
  const site = useSite();
  const utcOffsetMin = useUtcOffset();
  const items = useMemo(() => itemsOf(site, utcOffsetMin), [site, utcOffsetMin]);

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    if (typeof item === "string") return <ThemedText kind="section">{item}</ThemedText>;
    if (!("group" in item)) {
      return (
        <ActionRow
          testID={keyOf(item)}
          icon="lightbulb-outline"
          label={item.name}
          detail={`Firmware ${item.firmware ?? "unknown"}`}
          onPress={() => navigation.navigate("DeviceDetail", { deviceId: item.id, back: "Home" })}
        />
      );
    }
    const { group, tally } = item;
    return (
      <Row testID={keyOf(item)} onPress={() => navigation.navigate("GroupDetail", { groupId: group.id })}>
        <VerticalStack style={styles.group}>
          <ThemedText kind="row">{group.name}</ThemedText>
          <HorizontalStack wrap>
            <GroupBadges site={site} group={group} />
          </HorizontalStack>
          <StatusLabel {...tallyLabel(tally)} />
          <Hint>{`${counted(tally.members, "lamp")} · ${tally.lastSyncAt ? `Last sync ${dateTime(tally.lastSyncAt)}` : "Never synced"}`}</Hint>
        </VerticalStack>
        <Icon name="chevron-right" />
      </Row>
    );
  };

  return (
    <Page
      header={
        <HorizontalStack spread style={styles.header}>
          <ThemedText kind="title">Lamps</ThemedText>
          <IconButton
            label="Settings"
            icon="cog-outline"
            size={28}
            onPress={() => navigation.navigate("Settings")}
          />
        </HorizontalStack>
      }
      floating={
        <Button
          look="main"
          label="Scan"
          icon="radar"
          style={styles.scan}
          onPress={() => navigation.navigate("Scan")}
        />
      }
    >
      <PageList data={items} keyExtractor={keyOf} renderItem={renderItem}>
        {site.devices.size === 0 && (
          <View style={[styles.empty, items.length === 0 && styles.alone]}>
            <StreetScene />
            <ThemedText kind="row" centred>
              No lamps yet — tap Scan to add a controller
            </ThemedText>
          </View>
        )}
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SIZE.margin, paddingRight: 6, paddingTop: 10 },
  group: { gap: 6, paddingVertical: 2 },
  scan: {
    alignSelf: "flex-end",
    minHeight: 58,
    paddingHorizontal: 28,
    borderRadius: 29,
    boxShadow: "0 2px 10px #00000055",
  },
  empty: { gap: 20, paddingHorizontal: 20 },
  alone: { marginTop: 70 },
});
