import { useCallback, useMemo, type ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Page, PageScroll } from "../../Components/Page";
import { Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { sortByName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { groupTarget } from "../../Lamps/Target";
import { useSite } from "../../Providers/EngineState";
import { counted } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { LampPicker } from "./LampPicker";
import { useLampPicking } from "./useLampPicking";
import { useMove } from "./useMove";

export function AddMembers({ navigation, route }: PageProps<"AddMembers">): ReactElement {
  const { groupId } = route.params;
  const { devices, groups } = useSite();
  const move = useMove();
  // The ungrouped come first, then group by group, so that a range stays within one.
  const outsiders = useMemo(() => {
    const placeOf = (device: Device): number => groups.get(device.groupId ?? "")?.sortOrder ?? -Infinity;
    return sortByName([...devices.values()].filter((device) => device.groupId !== groupId)).sort(
      (a, b) => placeOf(a) - placeOf(b) || 0,
    );
  }, [devices, groups, groupId]);
  const groupNameOf = useCallback(
    (device: Device) => groups.get(device.groupId ?? "")?.name ?? "In no group",
    [groups],
  );
  const picking = useLampPicking(outsiders, groupNameOf);
  const { chosen, rangeProblem } = picking;
  const add = useAction(async () => (await move([...chosen], { id: groupId })) && navigation.goBack());

  return (
    <Page
      target={groupTarget(groupId)}
      back="Mesh Setting"
      title="Add lamps"
      footer={
        <Button
          look="main"
          label={`Add ${counted(chosen.size, "lamp")}`}
          disabled={chosen.size === 0 || rangeProblem !== undefined}
          onPress={add}
        />
      }
    >
      {outsiders.length > 0 ? (
        <LampPicker
          picking={picking}
          detailOf={(device) => (device.groupId === null ? "" : "Moves here from ") + groupNameOf(device)}
        />
      ) : (
        <PageScroll>
          <Hint centred>No bound lamp is outside this group. Scan from Home to bind more.</Hint>
        </PageScroll>
      )}
    </Page>
  );
}
