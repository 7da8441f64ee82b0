import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { FinishQuestion } from "../../Commands/Actions/WalkActions";
import { ButtonPair } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { FieldError } from "../../Components/Field";
import { layout } from "../../Components/Layout";
import { Overlay } from "../../Components/Overlay";
import { PageList } from "../../Components/Page";
import { ChoiceRow } from "../../Components/Rows";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import type { Device } from "../../Lamps/Records";
import { groupOf } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useLampLabel, useSite } from "../../Providers/EngineState";
import { SIZE, usePalette } from "../../Providers/Theme";
import { counted } from "../../Wording/Phrases";

const TITLE = "Which did you walk past?";

/** What Finish asks. It takes the whole screen, since there may be a thousand lamps to choose from. */
export function WalkedPastQuestion({
  question,
  onClose,
}: {
  question: FinishQuestion;
  onClose: () => void;
}): ReactElement {
  const { walkActions } = useEngine();
  const site = useSite();
  const labelOf = useLampLabel();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const [tickedIds, setTickedIds] = useState(() => new Set(question.likelyWalkedPastIds));
  // Sorted once, so that a tick moves no row.
  const [lamps] = useState(() =>
    [...question.unchecked].sort((a, b) => Number(tickedIds.has(b.id)) - Number(tickedIds.has(a.id))),
  );
  const [error, setError] = useState<string>();
  const finish = useAction(() => walkActions.finishRound(question, [...tickedIds]).then(onClose), setError);

  const toggle = (id: string): void => {
    const ids = new Set(tickedIds);
    if (!ids.delete(id)) ids.add(id);
    setTickedIds(ids);
  };
  const renderLamp = ({ item: device }: { item: Device }): ReactElement => (
    <ChoiceRow
      role="checkbox"
      label={labelOf(device)}
      detail={question.target.kind === "site" ? groupOf(site, device)?.name : undefined}
      chosen={tickedIds.has(device.id)}
      onPress={() => toggle(device.id)}
    />
  );

  return (
    <Overlay title={TITLE} onClose={onClose}>
      <View style={[layout.fill, { backgroundColor: palette.page, paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.column}>
          <PageList data={lamps} renderItem={renderLamp}>
            <ThemedText kind="heading" centred style={styles.title}>
              {TITLE}
            </ThemedText>
            <ThemedText centred>
              {`${counted(lamps.length, "lamp")} gave no check. Tick those that you walked past. The rest stay as they were.`}
            </ThemedText>
          </PageList>
          <View style={[styles.footer, { backgroundColor: palette.card }]}>
            {error !== undefined && <FieldError>{error}</FieldError>}
            <Hint centred>
              {`${tickedIds.size > 0 ? counted(tickedIds.size, "pole") : "No pole"} will be listed as Not answering.`}
            </Hint>
            <ButtonPair
              first={{ label: "Cancel", onPress: onClose }}
              second={{ look: "main", icon: "flag-checkered", label: "Finish", onPress: finish }}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
  title: { paddingTop: SIZE.margin },
  footer: { paddingHorizontal: SIZE.margin, paddingVertical: 8, gap: 6 },
});
