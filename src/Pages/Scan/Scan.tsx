import { memo, useEffect, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Advertisement } from "../../Bluetooth/LampTransport";
import { SEARCH_START, searchForLamps } from "../../Commands/Discovery";
import { Button, IconButton } from "../../Components/Buttons";
import { Hint, StatusCard } from "../../Components/Cards";
import { ThemedText } from "../../Components/ThemedText";
import { Card, layout, HorizontalStack, VerticalStack } from "../../Components/Layout";
import { StatusLabel } from "../../Components/StatusLabels";
import { ObstacleNotice } from "../../Components/ObstacleNotice";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { Row } from "../../Components/Rows";
import { devicesByHwId } from "../../Lamps/Site";
import { counted } from "../../Wording/Phrases";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import type { Navigator, PageProps } from "../Routes";
import { SignalBars } from "./SignalBars";

interface FoundRowProps extends Advertisement {
  boundName: string | undefined;
  navigation: Navigator;
}

const FoundRow = memo(function FoundRow({
  hwId,
  name,
  rssi,
  boundName,
  navigation,
}: FoundRowProps): ReactElement {
  const { lampActions } = useEngine();
  const facts = (
    <>
      <SignalBars rssi={rssi} />
      <VerticalStack>
        <ThemedText kind="row">{boundName ?? name ?? "Lamp controller"}</ThemedText>
        <Hint>{hwId}</Hint>
        <Hint>{`${rssi} dBm`}</Hint>
      </VerticalStack>
    </>
  );
  return (
    <Card testID={`found-${hwId}`} style={layout.bare}>
      {boundName === undefined ? (
        <HorizontalStack style={styles.choices}>
          <Row style={layout.fill} onPress={() => navigation.navigate("AddLamp", { hwId })}>
            {facts}
          </Row>
          <IconButton
            label={`Identify ${hwId}`}
            icon="lightbulb-on-outline"
            onPress={() => lampActions.identify(hwId)}
          />
        </HorizontalStack>
      ) : (
        <HorizontalStack accessible style={layout.row}>
          {facts}
          <StatusLabel icon="check" word="Added" tone="good" />
        </HorizontalStack>
      )}
    </Card>
  );
});

export function Scan({ navigation }: PageProps<"Scan">): ReactElement {
  const { scan, clock } = useEngine();
  const site = useSite();
  const obstacle = useObstacle();
  const bound = useMemo(() => devicesByHwId(site), [site]);
  const [round, setRound] = useState(0);
  const [{ found, secondsLeft }, setSearch] = useState(SEARCH_START);
  useEffect(() => searchForLamps(scan, clock, setSearch), [scan, clock, round]);

  const scanAgain = (): void => {
    setSearch(SEARCH_START);
    setRound(round + 1);
  };
  const searching = secondsLeft > 0;

  return (
    <Page
      header={<PageHeader back="Home" title="Scan & Add" />}
      footer={
        <Button look={searching ? "plain" : "main"} icon="refresh" label="Scan again" onPress={scanAgain} />
      }
    >
      <PageList
        data={found}
        keyExtractor={({ hwId }) => hwId}
        renderItem={({ item }) => (
          <FoundRow {...item} boundName={bound.get(item.hwId)?.name} navigation={navigation} />
        )}
      >
        {obstacle ? (
          <ObstacleNotice obstacle={obstacle} />
        ) : (
          <>
            <StatusCard
              icon={searching ? "radar" : "check"}
              tone={searching ? "accent" : "faint"}
              word={
                searching
                  ? `Listening, ${secondsLeft} s left`
                  : `${counted(found.length, "controller")} found`
              }
            />
            <Hint centred>
              {searching || found.length > 0
                ? "Tap a controller to add it, or its bulb to light it."
                : "Move closer to a pole, check that it has power, and scan again."}
            </Hint>
          </>
        )}
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({ choices: { columnGap: 0, paddingRight: 6 } });
