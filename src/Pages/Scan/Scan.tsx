import { memo, useEffect, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Advertisement } from "../../Bluetooth/LampTransport";
import { SEARCH_START, searchForLamps } from "../../Commands/Discovery";
import { Button, IconButton } from "../../Components/Buttons";
import { Hint, StatusCard } from "../../Components/Cards";
import { Words } from "../../Components/Ink";
import { Card, layout, Line, Lines } from "../../Components/Layout";
import { Mark } from "../../Components/Marks";
import { ObstacleNotice } from "../../Components/ObstacleNotice";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { Row } from "../../Components/Rows";
import { devicesByHwId } from "../../Lamps/Site";
import { counted } from "../../Lamps/Wording";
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
      <Lines>
        <Words kind="row">{boundName ?? name ?? "Lamp controller"}</Words>
        <Hint>{hwId}</Hint>
        <Hint>{`${rssi} dBm`}</Hint>
      </Lines>
    </>
  );
  return (
    <Card testID={`found-${hwId}`} style={layout.bare}>
      {boundName === undefined ? (
        <Line style={styles.choices}>
          <Row style={layout.fill} onPress={() => navigation.navigate("AddLamp", { hwId })}>
            {facts}
          </Row>
          <IconButton
            label={`Identify ${hwId}`}
            icon="lightbulb-on-outline"
            onPress={() => lampActions.identify(hwId)}
          />
        </Line>
      ) : (
        <Line accessible style={layout.row}>
          {facts}
          <Mark icon="check" word="Added" tone="good" />
        </Line>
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
              tone={searching ? "glow" : "faint"}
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
