import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { memo, useCallback, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  SEARCH_START,
  searchForLamps,
  type FoundController,
  type SearchState,
} from "../../Commands/Discovery";
import { NOT_HEARD } from "../../Commands/LampResult";
import { failureOf, type LampProgress } from "../../Commands/Run";
import { ButtonPair, IconButton } from "../../Components/Buttons";
import { StatusCard } from "../../Components/Cards";
import { Card, HorizontalStack, layout, VerticalStack } from "../../Components/Layout";
import { ObstacleNotice } from "../../Components/ObstacleNotice";
import { Page, PageList } from "../../Components/Page";
import type { PageHeaderProps } from "../../Components/PageHeader";
import { Row } from "../../Components/Rows";
import { StatusLabel } from "../../Components/StatusLabels";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { useAnnouncement } from "../../Components/useAnnouncement";
import type { Device } from "../../Lamps/Records";
import { devicesByHwId } from "../../Lamps/Site";
import { useEngine, useScreenAwake } from "../../Providers/EngineProvider";
import { useObstacle, useSite } from "../../Providers/EngineState";
import { useRuns, useEndedBeforeOpening } from "../../Providers/RunState";
import { usePalette } from "../../Providers/Theme";
import type { Cancel } from "../../Time/Clock";
import { counted } from "../../Wording/Phrases";
import { IdentifyStatus } from "./IdentifyStatus";
import { SignalBars } from "./SignalBars";

/** In screens' heights. Every row that is mounted changes when the search ends. */
const MOUNTED_WINDOW = 11;

interface Choices {
  onChooseNew: (hwId: string) => void;
  /** Without it, a controller that is already bound cannot be chosen. */
  onChooseBound?: (deviceId: string) => void;
}

interface FoundRowProps extends FoundController, Choices {
  isStrongest: boolean;
  /** The search goes on, so that the signal is a present one. */
  isLive: boolean;
  device: Device | undefined;
  identifying: LampProgress | undefined;
}

const FoundRow = memo(function FoundRow({
  hwId,
  name,
  rssi,
  isSilent,
  isStrongest,
  isLive,
  device,
  identifying,
  onChooseNew,
  onChooseBound,
}: FoundRowProps): ReactElement {
  const { lampActions } = useEngine();
  const { accent } = usePalette();
  const signal = <Hint>{isSilent ? "Silent" : `${isLive ? "" : "Was "}${rssi} dBm`}</Hint>;
  const isHeardAgain = !isSilent && failureOf(identifying)?.reason === NOT_HEARD.reason;
  return (
    <Card testID={`found-${hwId}`} style={[layout.bare, styles.card, isStrongest && { borderColor: accent }]}>
      <HorizontalStack style={styles.choices}>
        <Row
          style={layout.fill}
          disabled={device && !onChooseBound}
          onPress={() => (device ? onChooseBound?.(device.id) : onChooseNew(hwId))}
        >
          <SignalBars rssi={isSilent ? -Infinity : rssi} isLive={isLive} />
          <VerticalStack>
            {/* An unbound controller's name keeps to one line, so that the mark moves no row. */}
            <HorizontalStack wrap={device !== undefined} spread>
              <ThemedText
                kind="row"
                tone={isSilent ? "faint" : "text"}
                numberOfLines={device ? undefined : 1}
              >
                {device?.name ?? name ?? "Lamp controller"}
              </ThemedText>
              {isStrongest && (
                <View>
                  <StatusLabel icon="star" word="Strongest" tone="accent" />
                </View>
              )}
              {device && <StatusLabel icon="check" word="Added" tone="faint" />}
            </HorizontalStack>
            <Hint>{hwId}</Hint>
            {/* In one place, so that Identify moves no row. */}
            <View style={styles.lastLine}>
              {identifying && !isHeardAgain ? (
                <IdentifyStatus progress={identifying}>{signal}</IdentifyStatus>
              ) : (
                signal
              )}
            </View>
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

/** A search that starts afresh whenever the page comes into view, and the way to start another. */
function useSearch(): [SearchState, () => void] {
  const { scan, clock, store, isLinked } = useEngine();
  const [search, setSearch] = useState(SEARCH_START);
  const [lampsAtFirst] = useState(store.site.devices.size);
  const stop = useRef<Cancel>(undefined);
  const start = useCallback(() => {
    const bound = devicesByHwId(store.site);
    stop.current?.();
    setSearch(SEARCH_START);
    stop.current = searchForLamps(scan, clock, setSearch, {
      isBound: (hwId) => bound.has(hwId),
      isLinked,
      justBoundHwId: bound.size > lampsAtFirst ? [...bound.keys()].at(-1) : undefined,
    });
  }, [scan, clock, store, isLinked, lampsAtFirst]);
  useFocusEffect(
    useCallback(() => {
      start();
      return () => stop.current?.();
    }, [start]),
  );
  return [search, start];
}

interface ListProps extends Choices, PageHeaderProps {
  hint: string;
  footnote?: ReactNode;
}

/** A page that listens for controllers and lists them. */
export function ControllerList({ back, title, hint, footnote, ...choices }: ListProps): ReactElement {
  const site = useSite();
  const endedBeforeOpening = useEndedBeforeOpening();
  const runs = useRuns().filter((run) => run.operation === "identify" && !endedBeforeOpening(run));
  const obstacle = useObstacle();
  const bound = devicesByHwId(site);
  const [{ found, strongestHwId, nearestHwId, secondsLeft }, scanAgain] = useSearch();
  const searching = secondsLeft > 0;
  const nearest = bound.get(nearestHwId ?? "");
  useScreenAwake(useIsFocused() && searching);
  const outcome = `${counted(found.length, "controller")} found`;
  useAnnouncement(searching || obstacle ? undefined : outcome);

  return (
    <Page
      back={back}
      title={title}
      shownRunId={runs[0]?.id}
      footer={
        <>
          {footnote}
          {nearest && <Hint centred>{`Nearest: ${nearest.name}, which is added already`}</Hint>}
          <ButtonPair
            first={{ look: searching ? "plain" : "main", label: "Scan again", onPress: scanAgain }}
            second={{
              look: searching ? "main" : "plain",
              label: "Use strongest",
              disabled: strongestHwId === undefined,
              onPress: () => strongestHwId && choices.onChooseNew(strongestHwId),
            }}
          />
        </>
      }
    >
      <PageList
        data={found}
        windowSize={MOUNTED_WINDOW}
        keyExtractor={({ hwId }) => hwId}
        renderItem={({ item }) => (
          <FoundRow
            {...item}
            {...choices}
            isStrongest={item.hwId === strongestHwId}
            isLive={searching}
            device={bound.get(item.hwId)}
            identifying={runs.find(({ lamps }) => lamps.has(item.hwId))?.lamps.get(item.hwId)}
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
              {searching
                ? hint
                : found.length > 0
                  ? "The scan has ended. If you have walked on, scan again."
                  : "Move closer to a pole, check that it has power, and scan again."}
            </Hint>
          </>
        )}
      </PageList>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: "transparent" },
  choices: { columnGap: 0, paddingRight: 6 },
  lastLine: { minHeight: 20 },
});
