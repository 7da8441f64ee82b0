import { useState, type ReactElement } from "react";

import { Hint } from "../../Components/Cards";
import { NameDialog } from "../../Components/NameDialog";
import { Page, PageScroll } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { AddRow } from "../../Components/Rows";
import { useAction } from "../../Components/useAction";
import { lampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import { GroupChoices } from "../Group/GroupChoices";
import type { PageProps } from "../Routes";

export function MoveToGroup({ navigation, route }: PageProps<"MoveToGroup">): ReactElement {
  const target = lampTarget(route.params.deviceId);
  const { siteActions } = useEngine();
  const device = useSite().devices.get(target.id);
  const [naming, setNaming] = useState(false);

  const move = useAction(async (groupId: string | null) => {
    if (device && groupId !== device.groupId) {
      if (groupId === null) await siteActions.leave(device);
      else await siteActions.move([device.id], { id: groupId });
    }
    navigation.goBack();
  });

  return (
    <Page header={<PageHeader back={device?.name ?? ""} title="Move to group" />}>
      <PageScroll>
        <Hint>{"The lamp joins the group's mesh and gets the group's settings."}</Hint>
        <AddRow label="New group" onPress={() => setNaming(true)} />
        <GroupChoices chosenId={device?.groupId} onChoose={move} />
      </PageScroll>
      {naming && (
        <NameDialog
          title="New group"
          onSave={(name) => siteActions.createGroup(name).then(move)}
          onClose={() => setNaming(false)}
        />
      )}
    </Page>
  );
}
