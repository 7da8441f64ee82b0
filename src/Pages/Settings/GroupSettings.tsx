import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import DragList, { type DragListRenderItemInfo } from "react-native-draglist";

import { IconButton } from "../../Components/Buttons";
import { askYesOrNo } from "../../Components/ConfirmHost";
import { Card, layout, HorizontalStack } from "../../Components/Layout";
import { NameDialog } from "../../Components/NameDialog";
import { Page, PAGE_BODY } from "../../Components/Page";
import { AddRow } from "../../Components/Rows";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import type { Group } from "../../Lamps/Records";
import { membersOf, orderedGroups } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import { SIZE, usePalette } from "../../Providers/Theme";
import { counted } from "../../Wording/Phrases";

export function GroupSettings(): ReactElement {
  const { store, siteActions } = useEngine();
  const palette = usePalette();
  const { groups: records } = useSite();
  // The drag list ends a drag when its data changes, so a run's results must not renew it.
  const groups = useMemo(() => orderedGroups({ groups: records }), [records]);
  const [naming, setNaming] = useState<Group | "new">();

  const place = useAction((from: number, to: number) => siteActions.placeGroup(groups[from]?.id ?? "", to));
  const remove = useAction(async ({ id, name }: Group) => {
    const lamps = membersOf(store.site, id).length;
    const ungrouped =
      lamps > 0
        ? `Its ${counted(lamps, "lamp")} will be ungrouped, and go on lighting as before.`
        : "It has no lamps.";
    const text = `“${name}” and its schedules are deleted. ${ungrouped}`;
    if (await askYesOrNo({ title: "Delete this group?", text, yes: "Delete" }))
      await siteActions.deleteGroup(id);
  });

  const renderGroup = ({
    item,
    index,
    isActive,
    onDragStart,
    onDragEnd,
  }: DragListRenderItemInfo<Group>): ReactElement => (
    <Card
      testID={`order-${item.id}`}
      style={[
        styles.row,
        { backgroundColor: palette.page, borderColor: isActive ? palette.accent : palette.outline },
      ]}
    >
      <HorizontalStack>
        {/* On the web the press ends before the list has taken over the gesture, hence the tick's delay. */}
        <IconButton
          icon="drag"
          label={`Drag ${item.name}`}
          onPressIn={onDragStart}
          onPressOut={() => setTimeout(onDragEnd)}
        />
        <ThemedText kind="row">{item.name}</ThemedText>
      </HorizontalStack>
      <HorizontalStack spread>
        <IconButton
          icon="arrow-up"
          label={`Move ${item.name} up`}
          disabled={index === 0}
          onPress={() => place(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${item.name} down`}
          disabled={index === groups.length - 1}
          onPress={() => place(index, index + 1)}
        />
        <IconButton icon="pencil-outline" label={`Rename ${item.name}`} onPress={() => setNaming(item)} />
        <IconButton icon="trash-can-outline" label={`Delete ${item.name}`} onPress={() => remove(item)} />
      </HorizontalStack>
    </Card>
  );

  return (
    <Page back="Settings" title="Group settings">
      <DragList
        data={groups}
        keyExtractor={({ id }) => id}
        renderItem={renderGroup}
        onReordered={place}
        containerStyle={layout.fill}
        {...PAGE_BODY}
        ListFooterComponent={<AddRow label="New group" onPress={() => setNaming("new")} />}
      />
      {naming && (
        <NameDialog
          title={naming === "new" ? "New group" : "Rename group"}
          name={naming === "new" ? "" : naming.name}
          onSave={(name) =>
            naming === "new" ? siteActions.createGroup(name) : siteActions.renameGroup(naming.id, name)
          }
          onClose={() => setNaming(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // The drag list measures rows, so the space between them is part of each.
  row: { borderWidth: 1.5, padding: 4, paddingVertical: 0, gap: 0, marginBottom: SIZE.gap },
});
