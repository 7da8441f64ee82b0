import { useState, type ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { HorizontalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { ChoiceRow } from "../../Components/Rows";
import { useAction } from "../../Components/useAction";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { groupOf } from "../../Lamps/Site";
import { groupTarget } from "../../Lamps/Target";
import { counted } from "../../Wording/Phrases";
import { useSite } from "../../Providers/EngineState";
import type { PageProps } from "../Routes";
import { useJoin } from "./useJoin";

export function AddMembers({ navigation, route }: PageProps<"AddMembers">): ReactElement {
  const { groupId } = route.params;
  const site = useSite();
  const join = useJoin(groupTarget(groupId));
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const outsiders = sortByName([...site.devices.values()].filter((device) => device.groupId !== groupId));
  const ungrouped = outsiders.filter((device) => device.groupId === null);
  const chosen = outsiders.filter(({ id }) => chosenIds.has(id));

  const toggle = (id: string): void => {
    const next = new Set(chosenIds);
    if (!next.delete(id)) next.add(id);
    setChosenIds(next);
  };
  const add = useAction(async () => (await join(groupId, chosen)) && navigation.goBack());
  const renderLamp = ({ item }: { item: Device }): ReactElement => {
    const group = groupOf(site, item);
    const detail = group ? `Moves here from ${group.name}` : "In no group";
    return (
      <ChoiceRow
        role="checkbox"
        label={item.name}
        detail={detail}
        chosen={chosenIds.has(item.id)}
        onPress={() => toggle(item.id)}
      />
    );
  };

  return (
    <Page
      header={<PageHeader back="Mesh Setting" title="Add lamps" />}
      footer={
        <HorizontalStack wrap spread>
          <Button
            look="link"
            label="All ungrouped"
            disabled={ungrouped.length === 0}
            onPress={() => setChosenIds(new Set([...chosenIds, ...ungrouped.map(({ id }) => id)]))}
          />
          <Button
            look="main"
            label={`Add ${counted(chosen.length, "lamp")}`}
            disabled={chosen.length === 0}
            onPress={add}
          />
        </HorizontalStack>
      }
    >
      <PageList
        data={[...ungrouped, ...outsiders.filter((device) => device.groupId !== null)]}
        renderItem={renderLamp}
      >
        {outsiders.length === 0 && (
          <Hint centred>No bound lamp is outside this group. Scan from Home to bind more.</Hint>
        )}
      </PageList>
    </Page>
  );
}
