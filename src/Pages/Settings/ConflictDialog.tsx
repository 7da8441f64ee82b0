import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ButtonPair } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { Dialog } from "../../Components/Dialog";
import { Card, HorizontalStack, layout } from "../../Components/Layout";
import { ChoiceRow } from "../../Components/Rows";
import { ThemedText } from "../../Components/ThemedText";
import { usePalette } from "../../Providers/Theme";
import type { Conflict, ConflictChoice, Difference, Side } from "../../Transfer/ImportPlan";
import { dateTime } from "../../Wording/Phrases";

type Choices = ReadonlyMap<string, ConflictChoice>;

interface ConflictDialogProps {
  conflicts: Conflict[];
  onDecided: (choices: Choices) => void;
  onCancel: () => void;
}

function SideOfDifference({ difference, side }: { difference: Difference; side: Side }): ReactElement {
  const [name, value, at] =
    side === "phone"
      ? ["This phone", difference.onPhone, difference.onPhoneAt]
      : ["The file", difference.inFile, difference.inFileAt];
  const isNewer = difference.newer === side;
  return (
    <View style={layout.fill}>
      <ThemedText kind="detail" tone={isNewer ? "accent" : "faint"}>
        {[name, at && dateTime(at), isNewer && "newer"].filter(Boolean).join(" · ")}
      </ThemedText>
      <ThemedText kind="detail">{value}</ThemedText>
    </View>
  );
}

/** A lamp is dated as a whole, by its last answer. */
function differencesOf(conflict: Conflict): Difference[] {
  if (conflict.type === "group") return conflict.differences;
  const { onPhoneAt, inFileAt, newer } = conflict;
  const dateOf = (at: string | null | undefined): string => (at ? dateTime(at) : "Never");
  return [
    ...conflict.differences,
    { label: "Last answer", onPhone: dateOf(onPhoneAt), inFile: dateOf(inFileAt), newer },
  ];
}

function describe(conflict: Conflict): string {
  if (conflict.type === "group") return `The group “${conflict.name}” differs in the file.`;
  return `“${conflict.name}” (${conflict.inFile.hwId}) is already bound.${conflict.differences.length === 0 ? " Its settings are the same." : ""}`;
}

export function ConflictDialog({ conflicts, onDecided, onCancel }: ConflictDialogProps): ReactElement | null {
  const palette = usePalette();
  const [choices, setChoices] = useState<Choices>(new Map());
  const [forAll, setForAll] = useState(false);
  const open = conflicts.filter(({ key }) => !choices.has(key));
  const [conflict] = open;
  if (!conflict) return null;

  const choose = (choice: ConflictChoice, decided: Conflict[] = forAll ? open : [conflict]): void => {
    const given = new Map([...choices, ...decided.map(({ key }) => [key, choice] as const)]);
    if (given.size < conflicts.length) setChoices(given);
    else onDecided(given);
  };
  const dated = open.filter(({ canTakeNewer }) => canTakeNewer);

  return (
    <Dialog
      title={`Already here (${choices.size + 1} of ${conflicts.length})`}
      text={describe(conflict)}
      onClose={onCancel}
    >
      {differencesOf(conflict).map((difference) => (
        <Card
          key={difference.label}
          accessible
          style={[styles.difference, { backgroundColor: palette.page }]}
        >
          <ThemedText kind="label">{difference.label}</ThemedText>
          <HorizontalStack style={styles.sides}>
            <SideOfDifference difference={difference} side="phone" />
            <SideOfDifference difference={difference} side="file" />
          </HorizontalStack>
        </Card>
      ))}
      {!conflict.canTakeNewer && <Hint centred>The dates do not tell which side is newer.</Hint>}
      {dated.length > 0 && (
        <Button look="main" label="Take the newer of all" onPress={() => choose("newer", dated)} />
      )}
      {open.length > 1 && (
        <ChoiceRow
          role="checkbox"
          filled={false}
          label="Apply to all"
          chosen={forAll}
          onPress={() => setForAll(!forAll)}
        />
      )}
      <ButtonPair
        first={{ look: dated.length > 0 ? "plain" : "main", label: "Skip", onPress: () => choose("skip") }}
        second={{ look: "link", label: "Replace", onPress: () => choose("replace") }}
      />
      <Button look="link" tone="faint" label="Cancel import" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  difference: { padding: 10, paddingVertical: 8, gap: 2 },
  sides: { alignItems: "flex-start" },
});
