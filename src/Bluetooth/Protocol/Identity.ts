import { toHex } from "./Bytes";

export const SERVICE_UUID = "7b1e0001-5c3a-4f6d-9a42-d08c61e5b7a3";
export const REQUEST_UUID = "7b1e0002-5c3a-4f6d-9a42-d08c61e5b7a3";
export const REPLY_UUID = "7b1e0003-5c3a-4f6d-9a42-d08c61e5b7a3";

/** The company id that the Bluetooth SIG keeps for tests. */
const COMPANY_ID = "ffff";

/** The MAC in an advertisement's manufacturer data, or `undefined` for anything but a controller's. */
export function hwIdOf(manufacturerData: Uint8Array): string | undefined {
  if (manufacturerData.length !== 8 || toHex(manufacturerData.subarray(0, 2)) !== COMPANY_ID)
    return undefined;
  return Array.from(manufacturerData.subarray(2), (byte) => toHex([byte]).toUpperCase()).join(":");
}
