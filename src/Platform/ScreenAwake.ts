import { deactivateKeepAwake, useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

const TAG = "run";

/** Keeps the screen on for as long as it is mounted. */
export function ScreenAwake(): null {
  // Android keeps a tag that was released with no activity, and sets no flag on a new window while it has one.
  useEffect(() => void deactivateKeepAwake(TAG).catch(() => undefined), []);
  useKeepAwake(TAG, { suppressDeactivateWarnings: true });
  return null;
}
