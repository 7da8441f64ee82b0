import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "../../Components/Buttons";
import { LampStatusRow } from "../../Components/LampRow";
import { HorizontalStack, layout } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { SearchField } from "../../Components/SearchField";
import { ThemedText, Hint } from "../../Components/ThemedText";
import type { LampSummary } from "../../Lamps/LampSummary";
import type { Group } from "../../Lamps/Records";
import { createLampSearch, findGroups } from "../../Lamps/Search";
import { orderedGroups, observationsOf } from "../../Lamps/Site";
import { WHOLE_SITE } from "../../Lamps/Target";
import { useLampLabel, useLampSummaries, useSite } from "../../Providers/EngineState";
import { useRunFor } from "../../Providers/RunState";
import { SIZE, usePalette } from "../../Providers/Theme";
import { describePlace } from "../../Wording/Phrases";
import { useOpenLamp } from "../Device/useOpenLamp";
import { useWalkButtons } from "../Group/useWalkButtons";
import type { PageProps } from "../Routes";
import { useWalkActions } from "../Walk/useWalkActions";
import { DamageNotice } from "./DamageNotice";
import { GroupRow } from "./HomeRows";
import { SiteStatus } from "./SiteStatus";
import { StreetScene } from "./StreetScene";

type Item = string | Group | LampSummary;

function keyOf(item: Item): string {
  if (typeof item === "string") return item;
  return "device" in item ? `device-${item.device.hwId}` : `group-${item.id}`;
}

function section(title: string, items: Item[]): Item[] {
  return items.length > 0 ? [title, ...items] : [];
}

export function Home({ navigation }: PageProps<"Home">): ReactElement {
  const palette = usePalette();
  const site = useSite();
  const lamps = useLampSummaries(WHOLE_SITE);
  const labelOf = useLampLabel();
  const walks = useWalkButtons(WHOLE_SITE);
  const { shareReport } = useWalkActions();
  const run = useRunFor(WHOLE_SITE, ["update", "check"]);
  const [typed, setTyped] = useState("");
  const isSearching = typed.trim() !== "";
  const lampsIn = (id: string | null): LampSummary[] => lamps.filter(({ device }) => device.groupId === id);
  const findLamps = useMemo(() => {
    const summaries = new Map(lamps.map((lamp) => [lamp.device, lamp]));
    const search = createLampSearch([...summaries.keys()]);
    return (text: string) => search(text).flatMap((device) => summaries.get(device) ?? []);
  }, [lamps]);
  const items = isSearching
    ? [...section("Groups", findGroups(orderedGroups(site), typed)), ...section("Lamps", findLamps(typed))]
    : [...section("Groups", orderedGroups(site)), ...section("Ungrouped lamps", lampsIn(null))];

  const openLamp = useOpenLamp("Home");
  const openScan = (): void => {
    // The search would hide the lamp that is about to be added.
    setTyped("");
    navigation.navigate("Scan");
  };
  const renderItem = ({ item }: { item: Item }): ReactElement => {
    if (typeof item === "string") return <ThemedText kind="section">{item}</ThemedText>;
    if ("device" in item) {
      const { device } = item;
      const detail = isSearching
        ? describePlace(site, device)
        : `Firmware ${observationsOf(site, device.hwId).firmware ?? "unknown"}`;
      return (
        <LampStatusRow
          testID={keyOf(item)}
          lamp={item}
          name={labelOf(device)}
          detail={detail}
          onOpen={openLamp}
        />
      );
    }
    return (
      <GroupRow
        site={site}
        group={item}
        lamps={lampsIn(item.id)}
        isInRound={walks.round !== undefined}
        onPress={() => navigation.navigate("GroupDetail", { groupId: item.id })}
      />
    );
  };

  return (
    <Page
      header={
        <>
          <HorizontalStack spread style={styles.header}>
            <ThemedText kind="title" style={layout.fill}>
              Lamps
            </ThemedText>
            {lamps.length > 0 && (
              <IconButton
                icon="share-variant-outline"
                label="Share report"
                onPress={() => shareReport(WHOLE_SITE)}
              />
            )}
            <IconButton
              label="Settings"
              icon="cog-outline"
              size={28}
              onPress={() => navigation.navigate("Settings")}
            />
          </HorizontalStack>
          {(lamps.length > 0 || isSearching) && (
            <View style={styles.search}>
              <SearchField placeholder="Find a group or lamp" value={typed} onChange={setTyped} />
            </View>
          )}
        </>
      }
      shownRunId={isSearching ? undefined : run?.id}
      floating={
        <Button
          look={walks.isNext ? "plain" : "main"}
          label="Scan"
          icon="radar"
          style={[styles.scan, { borderColor: palette.lamplight }]}
          onPress={openScan}
        />
      }
    >
      <PageList data={items} keyExtractor={keyOf} renderItem={renderItem}>
        <DamageNotice />
        {isSearching && items.length === 0 && (
          <Hint centred>No group or lamp has that in its name or id.</Hint>
        )}
        {!isSearching && lamps.length > 0 && <SiteStatus lamps={lamps} walks={walks} run={run} />}
        {!isSearching && lamps.length === 0 && (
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
  search: { paddingHorizontal: SIZE.margin, paddingTop: 4, paddingBottom: 9 },
  scan: {
    alignSelf: "flex-end",
    minHeight: 58,
    paddingHorizontal: 28,
    borderRadius: 29,
    borderWidth: 1.5,
    boxShadow: "0 2px 10px #00000055",
  },
  empty: { gap: 20, paddingHorizontal: 20 },
  alone: { marginTop: 70 },
});
