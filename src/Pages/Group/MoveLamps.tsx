import { useMemo, useState, type ReactElement } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";

import type { Destination } from "../../Commands/Actions/SiteActions";
import { Button } from "../../Components/Buttons";
import { Field, FieldError } from "../../Components/Field";
import { HorizontalStack, VerticalStack } from "../../Components/Layout";
import { Page } from "../../Components/Page";
import { Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { groupNameProblem, sortByName } from "../../Lamps/Names";
import { membersOf, orderedGroups } from "../../Lamps/Site";
import { groupTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import { SIZE, usePalette } from "../../Providers/Theme";
import { counted } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { LampPicker } from "./LampPicker";
import { useLampPicking } from "./useLampPicking";
import { useMove } from "./useMove";

const NEW_GROUP = { id: "new", name: "New group" };
const NO_GROUP = { id: "none", name: "No group" };

export function MoveLamps({ navigation, route }: PageProps<"MoveLamps">): ReactElement {
  const { groupId } = route.params;
  const { store } = useEngine();
  const palette = usePalette();
  const site = useSite();
  const move = useMove();
  const { devices } = site;
  const members = useMemo(() => sortByName(membersOf({ devices }, groupId)), [devices, groupId]);
  const picking = useLampPicking(members);
  const [place, setPlace] = useState<{ id: string; name: string }>();
  const [newName, setNewName] = useState("");
  const [submitted, setSubmitted] = useState(false);
  const problem = place === NEW_GROUP ? groupNameProblem(site, newName) : undefined;
  const nameError = submitted ? problem : undefined;
  const places = [NEW_GROUP, ...orderedGroups(site).filter(({ id }) => id !== groupId), NO_GROUP];
  const lamps = [...picking.chosen];

  const moveLamps = useAction(async () => {
    setSubmitted(problem !== undefined);
    if (!place || problem) return;
    Keyboard.dismiss();
    const destination: Destination =
      place === NEW_GROUP ? { newName, modelId: groupId } : place === NO_GROUP ? null : { id: place.id };
    if (!(await move(lamps, destination))) return;
    // The page that now has the lamps also has the walk that finishes their move.
    const movedTo = lamps.map(({ id }) => store.site.devices.get(id)?.groupId).find((id) => id !== groupId);
    navigation.popToTop();
    if (movedTo !== null) navigation.navigate("GroupDetail", { groupId: movedTo ?? groupId });
  });

  const outcome =
    place === NEW_GROUP
      ? "It starts with this group's settings."
      : place
        ? `${counted(lamps.length, "lamp")} to ${place.name}`
        : "Choose where the lamps go.";
  return (
    <Page
      target={groupTarget(groupId)}
      back="Mesh Setting"
      title="Move lamps"
      footer={
        <>
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Destination"
            keyboardShouldPersistTaps="handled"
            style={styles.places}
            contentContainerStyle={styles.placesContent}
          >
            {places.map((each) => (
              <Button
                key={each.id}
                role="radio"
                aria-checked={each.id === place?.id}
                isCompact
                label={each.name}
                icon={each.id === place?.id ? "check-circle" : each === NEW_GROUP ? "plus" : "circle-outline"}
                style={[styles.place, each.id === place?.id && { borderColor: palette.accent }]}
                onPress={() => setPlace(each)}
              />
            ))}
          </ScrollView>
          <HorizontalStack style={place === NEW_GROUP && styles.besideField}>
            <VerticalStack>
              {place === NEW_GROUP ? (
                <Field
                  label="Group name"
                  autoFocus
                  returnKeyType="done"
                  value={newName}
                  invalid={nameError !== undefined}
                  onChangeText={setNewName}
                />
              ) : (
                <Hint>{outcome}</Hint>
              )}
            </VerticalStack>
            <Button
              look="main"
              label="Move"
              disabled={!place || lamps.length === 0 || picking.rangeProblem !== undefined}
              onPress={moveLamps}
            />
          </HorizontalStack>
          {place === NEW_GROUP && (nameError ? <FieldError>{nameError}</FieldError> : <Hint>{outcome}</Hint>)}
        </>
      }
    >
      <LampPicker picking={picking} />
    </Page>
  );
}

const styles = StyleSheet.create({
  places: { marginHorizontal: -SIZE.margin },
  placesContent: { paddingHorizontal: SIZE.margin, gap: 6 },
  place: { borderRadius: SIZE.radius, borderWidth: 2, borderColor: "transparent" },
  besideField: { alignItems: "flex-end" },
});
