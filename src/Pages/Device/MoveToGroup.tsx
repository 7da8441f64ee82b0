import { useState, type ReactElement } from "react";

import { NameDialog } from "../../Components/NameDialog";
import { Page, PageScroll } from "../../Components/Page";
import { AddRow } from "../../Components/Rows";
import { Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import { GroupChoices } from "../Group/GroupChoices";
import { useMove } from "../Group/useMove";
import type { PageProps } from "../Routes";

export function MoveToGroup({ navigation, route }: PageProps<"MoveToGroup">): ReactElement {
  const { siteActions } = useEngine();
  const device = useSite().devices.get(route.params.deviceId);
  const moveLamps = useMove();
  const [naming, setNaming] = useState(false);

  const move = useAction(async (groupId: string | null) => {
    if (device && groupId !== device.groupId) {
      if (groupId === null) await siteActions.leave(device);
      else if (!(await moveLamps([device], { id: groupId }))) return;
    }
    navigation.goBack();
  });

  const moveToNewGroup = async (newName: string): Promise<void> => {
    if (device && (await moveLamps([device], { newName, modelId: device.groupId ?? undefined })))
      navigation.goBack();
  };

  return (
    <Page back={device?.name ?? ""} title="Move to group">
      <PageScroll>
        <Hint>{"The lamp joins the group's mesh and gets the group's settings."}</Hint>
        <AddRow label="New group" onPress={() => setNaming(true)} />
        <GroupChoices chosenId={device?.groupId} onChoose={move} />
      </PageScroll>
      {naming && <NameDialog title="New group" onSave={moveToNewGroup} onClose={() => setNaming(false)} />}
    </Page>
  );
}
