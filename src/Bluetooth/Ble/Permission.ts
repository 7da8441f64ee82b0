import { PermissionsAndroid, Platform } from "react-native";

/** Android only. iOS prompts by itself when the manager is made, and tells a denial as a state. */
export async function hasPermission(mayAsk: boolean): Promise<boolean> {
  if (Platform.OS !== "android") return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed = Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const held = await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)));
  if (held.every(Boolean)) return true;
  if (!mayAsk) return false;
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}
