import type { ReactElement } from "react";
import { View } from "react-native";

import { layout } from "../../Components/Layout";
import { RadioRow } from "../../Components/Rows";
import { orderedGroups } from "../../Lamps/Site";
import { useSite } from "../../Providers/EngineState";

interface GroupChoicesProps {
  /** `null` is "No group", and `undefined` none of the rows. */
  chosenId: string | null | undefined;
  onChoose: (groupId: string | null) => void;
}

export function GroupChoices({ chosenId, onChoose }: GroupChoicesProps): ReactElement {
  const choices = [...orderedGroups(useSite()), { id: null, name: "No group" }];
  return (
    <View role="radiogroup" aria-label="Group" style={layout.stack}>
      {choices.map(({ id, name }) => (
        <RadioRow key={id ?? ""} label={name} chosen={id === chosenId} onPress={() => onChoose(id)} />
      ))}
    </View>
  );
}
