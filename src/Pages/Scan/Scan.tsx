import { useCallback, type ReactElement } from "react";

import { PageHeader } from "../../Components/PageHeader";
import type { PageProps } from "../Routes";
import { ControllerList } from "./ControllerList";

export function Scan({ navigation }: PageProps<"Scan">): ReactElement {
  return (
    <ControllerList
      header={<PageHeader back="Home" title="Scan & Add" />}
      hint="Tap a controller to add it, or its bulb to light it."
      onChooseNew={useCallback((hwId: string) => navigation.navigate("AddLamp", { hwId }), [navigation])}
      onChooseBound={useCallback(
        (deviceId: string) => navigation.navigate("DeviceDetail", { deviceId, back: "Scan" }),
        [navigation],
      )}
    />
  );
}
