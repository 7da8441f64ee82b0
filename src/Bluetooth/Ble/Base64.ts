import base64 from "react-native-base64";

export function toBase64(bytes: Uint8Array): string {
  return base64.encodeFromByteArray(bytes);
}

/** The library throws on null and turns "" into three zero bytes. */
export function fromBase64(text: string | null): Uint8Array {
  return Uint8Array.from(text ? base64.decode(text) : "", (char) => char.charCodeAt(0));
}
