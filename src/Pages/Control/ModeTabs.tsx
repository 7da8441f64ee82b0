import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../Components/Buttons";
import { layout, HorizontalStack } from "../../Components/Layout";
import { MODE_ICONS } from "../../Components/StatusLabels";
import { MODES, type Mode } from "../../Lamps/Records";
import { MODE_NAMES } from "../../Wording/Phrases";
import { SIZE } from "../../Providers/Theme";

export function ModeTabs({ mode, onChange }: { mode: Mode; onChange: (mode: Mode) => void }): ReactElement {
  return (
    <HorizontalStack role="tablist">
      {MODES.map((each) => (
        <Button
          key={each}
          role="tab"
          aria-selected={each === mode}
          look={each === mode ? "main" : "plain"}
          icon={MODE_ICONS[each]}
          label={MODE_NAMES[each]}
          style={[layout.fill, styles.tab]}
          onPress={() => onChange(each)}
        />
      ))}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({ tab: { borderRadius: SIZE.radius, paddingHorizontal: 4 } });
