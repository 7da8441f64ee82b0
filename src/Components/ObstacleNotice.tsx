import type { ReactElement } from "react";

import type { Obstacle } from "../Bluetooth/LampTransport";
import { openSystemSettings } from "../Platform/SystemSettings";
import { Button } from "./Buttons";
import { Notice } from "./Cards";
import { useAction } from "./useAction";

export const OBSTACLE_TEXTS: Record<Obstacle, { title: string; text: string }> = {
  bluetoothOff: { title: "Bluetooth is off", text: "Turn it on, and the app carries on by itself." },
  permissionDenied: {
    title: "Bluetooth permission is denied",
    text: "The app needs it to find and reach your lamps. Android calls it Nearby devices, or Location before Android 12. Your position is never read.",
  },
  locationOff: {
    title: "Location is off",
    text: "This version of Android hears Bluetooth devices only while Location is on. Your position is never read.",
  },
  unsupported: { title: "No Bluetooth Low Energy", text: "This phone cannot talk to lamp controllers." },
  scanFailed: {
    title: "The phone could not start listening",
    text: "The app keeps trying. If this lasts, turn Bluetooth off and on.",
  },
};

export function ObstacleNotice({ obstacle }: { obstacle: Obstacle }): ReactElement {
  const openSettings = useAction(() => openSystemSettings());
  return (
    <Notice icon="bluetooth-off" {...OBSTACLE_TEXTS[obstacle]}>
      {obstacle === "permissionDenied" && <Button look="main" label="Open settings" onPress={openSettings} />}
    </Notice>
  );
}
