import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { Navigator } from "../Routes";

/** `back` is the name of the page that opens it. */
export function useOpenLamp(back: string): (deviceId: string) => void {
  const navigation = useNavigation<Navigator>();
  return useCallback(
    (deviceId) => navigation.navigate("DeviceDetail", { deviceId, back }),
    [navigation, back],
  );
}
