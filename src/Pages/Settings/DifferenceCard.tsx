import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, HorizontalStack, layout } from "../../Components/Layout";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { usePalette } from "../../Providers/Theme";
import type { Comparison, ImportPlan, Match } from "../../Transfer/ImportPlan";
import { CHOICE_TITLES, describeChoice } from "../../Wording/ImportText";
import { dateTime } from "../../Wording/Phrases";

interface DifferenceCardProps {
  plan: ImportPlan;
  conflict: Match;
  difference: Comparison;
}

export function DifferenceCard({ plan, conflict, difference }: DifferenceCardProps): ReactElement {
  const sides = [
    ["phone", "This phone", conflict.onPhone, difference.onPhoneAt],
    ["file", "The file", conflict.inFile, difference.inFileAt],
  ] as const;
  return (
    <Card
      testID={`difference-${difference.field}`}
      accessible
      style={[styles.card, { backgroundColor: usePalette().page }]}
    >
      <ThemedText kind="label">{CHOICE_TITLES[difference.field]}</ThemedText>
      <HorizontalStack style={styles.sides}>
        {sides.map(([side, name, record, at]) => (
          <View key={side} style={layout.fill}>
            <ThemedText kind="detail" tone={difference.newer === side ? "accent" : "faint"}>
              {difference.newer === side ? `${name} · newer` : name}
            </ThemedText>
            <ThemedText kind="detail">{describeChoice(plan[side], record, difference.field)}</ThemedText>
            <Hint>{at ? dateTime(at) : "No date"}</Hint>
          </View>
        ))}
      </HorizontalStack>
      {!difference.newer && <Hint>The dates do not tell which is newer.</Hint>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, paddingVertical: 8, gap: 2 },
  sides: { alignItems: "flex-start" },
});
