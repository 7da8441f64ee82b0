import { useCallback, useState, type ReactElement } from "react";

import { useSite } from "../../Providers/EngineState";
import type { PageProps } from "../Routes";
import { AddedLampStatus } from "./AddedLampStatus";
import { ControllerList } from "./ControllerList";

export function Scan({ navigation }: PageProps<"Scan">): ReactElement {
  const { devices } = useSite();
  const [devicesAtFirst] = useState(devices);
  const lastAdded = [...devices.values()].filter(({ id }) => !devicesAtFirst.has(id)).at(-1);
  return (
    <ControllerList
      back="Home"
      title="Scan & Add"
      hint="Tap a controller to light it and add it."
      footnote={lastAdded && <AddedLampStatus device={lastAdded} />}
      onChooseNew={useCallback((hwId: string) => navigation.navigate("AddLamp", { hwId }), [navigation])}
      onChooseBound={useCallback(
        (deviceId: string) => navigation.navigate("DeviceDetail", { deviceId, back: "Scan" }),
        [navigation],
      )}
    />
  );
}
