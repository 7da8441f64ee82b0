import type { ReactElement } from "react";

import { askYesOrNo } from "../../Components/ConfirmHost";
import { useAction } from "../../Components/useAction";
import { lampTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useNameOf } from "../../Providers/EngineState";
import type { PageProps } from "../Routes";
import { ControllerList } from "../Scan/ControllerList";

export function ReplaceController({ navigation, route }: PageProps<"ReplaceController">): ReactElement {
  const { deviceId } = route.params;
  const { store, siteActions } = useEngine();
  const name = useNameOf(lampTarget(deviceId));
  const replace = useAction(async (hwId: string) => {
    const device = store.site.devices.get(deviceId);
    const text = `${hwId} takes the place of ${device?.hwId}. ${name} keeps its name, group, settings and history, and is then checked.`;
    if (!device || !(await askYesOrNo({ title: "Use this controller?", text, yes: "Replace" }))) return;
    await siteActions.replaceController(device, hwId);
    navigation.goBack();
  });
  return (
    <ControllerList
      back={name}
      title="Replace controller"
      hint={`Tap the new controller of ${name}, or its bulb to light it.`}
      onChooseNew={replace}
    />
  );
}
