import { memo, useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Advertisement } from "../../Bluetooth/LampTransport";
import { SEARCH_START, searchForLamps } from "../../Commands/Discovery";
import type { LampProgress } from "../../Commands/Run";
import { Button, IconButton } from "../../Components/Buttons";
import { Hint, StatusCard } from "../../Components/Cards";
import { Card, HorizontalStack, layout, VerticalStack } from "../../Components/Layout";
import { ObstacleNotice } from "../../Components/ObstacleNotice";
import { Page, PageList } from "../../Components/Page";
import { Row } from "../../Components/Rows";
import { StatusLabel } from "../../Components/StatusLabels";
import { ThemedText } from "../../Components/ThemedText";
import { useAnnouncement } from "../../Components/useAnnouncement";
import type { Device } from "../../Lamps/Records";
import { devicesByHwId } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { useRuns } from "../../Providers/RunState";
import { counted } from "../../Wording/Phrases";
import { identifyProgressOf, IdentifyStatus } from "./IdentifyStatus";
import { SignalBars } from "./SignalBars";

interface Choices {
  onChooseNew: (hwId: string) => void;
  /** Without it, a controller that is already bound cannot be chosen. */
  onChooseBound?: (deviceId: string) => void;
}

interface FoundRowProps extends Advertisement, Choices {
  device: Device | undefined;
  identifying: LampProgress | undefined;
}

const FoundRow = memo(function FoundRow({
  hwId,
  name,
  rssi,
  device,
  identifying,
  onChooseNew,
  onChooseBound,
}: FoundRowProps): ReactElement {
  const { lampActions } = useEngine();
  return (
    <Card testID={`found-${hwId}`} style={layout.bare}>
      <HorizontalStack style={styles.choices}>
        <Row
          style={layout.fill}
          disabled={device && !onChooseBound}
          onPress={() => (device ? onChooseBound?.(device.id) : onChooseNew(hwId))}
        >
          <SignalBars rssi={rssi} />
          <VerticalStack>
            <HorizontalStack wrap spread>
              <ThemedText kind="row">{device?.name ?? name ?? "Lamp controller"}</ThemedText>
              {device && <StatusLabel icon="check" word="Added" tone="faint" />}
            </HorizontalStack>
            <Hint>{hwId}</Hint>
            {/* In one place, so that Identify moves no row. */}
            <HorizontalStack wrap spread style={styles.lastLine}>
              <Hint>{`${rssi} dBm`}</Hint>
              {identifying && <IdentifyStatus progress={identifying} />}
            </HorizontalStack>
          </VerticalStack>
        </Row>
        <IconButton
          label={`Identify ${hwId}`}
          icon="lightbulb-on-outline"
          onPress={() => lampActions.identify(hwId)}
        />
      </HorizontalStack>
    </Card>
  );
});

/** A page that listens for controllers and lists them. */
export function ControllerList({
  header,
  hint,
  ...choices
}: Choices & { header: ReactNode; hint: string }): ReactElement {
  const { scan, clock } = useEngine();
  const site = useSite();
  const runs = useRuns();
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
  const outcome = `${counted(found.length, "controller")} found`;
  useAnnouncement(searching || obstacle ? undefined : outcome);

  return (
    <Page
      header={header}
      shownRunId={runs.find(({ operation }) => operation.type === "identify")?.id}
      footer={
        <Button look={searching ? "plain" : "main"} icon="refresh" label="Scan again" onPress={scanAgain} />
      }
    >
      <PageList
        data={found}
        keyExtractor={({ hwId }) => hwId}
        renderItem={({ item }) => (
          <FoundRow
            {...item}
            {...choices}
            device={bound.get(item.hwId)}
            identifying={identifyProgressOf(runs, item.hwId)}
          />
        )}
      >
        {obstacle ? (
          <ObstacleNotice obstacle={obstacle} />
        ) : (
          <>
            <StatusCard
              role={searching ? "timer" : "status"}
              icon={searching ? "radar" : "check"}
              tone={searching ? "accent" : "faint"}
              word={searching ? `Listening, ${secondsLeft} s left` : outcome}
            />
            <Hint centred>
              {searching || found.length > 0
                ? hint
                : "Move closer to a pole, check that it has power, and scan again."}
            </Hint>
          </>
        )}
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({ choices: { columnGap: 0, paddingRight: 6 }, lastLine: { minHeight: 20 } });
