import { fromHex, toHex, uint } from "./Bytes";

export const PACKET_BYTES = 20;
const MAX_FRAME_BYTES = 64;
const HEAD_BYTES = 3;
const CHECKSUM_BYTES = 2;

export interface Frame {
  sequence: number;
  code: number;
  payload: Uint8Array;
}

/** CRC-16/CCITT-FALSE. */
function checksum(bytes: Iterable<number>): number[] {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return uint(CHECKSUM_BYTES, crc);
}

export function buildFrame(sequence: number, code: number, payload: number[]): string {
  const body = [HEAD_BYTES + payload.length + CHECKSUM_BYTES, sequence % 256, code, ...payload];
  return toHex([...body, ...checksum(body)]);
}

export function parseFrame(frame: string): Frame | undefined {
  const bytes = fromHex(frame);
  const [length, sequence = 0, code = 0] = bytes;
  if (length !== bytes.length || length < HEAD_BYTES + CHECKSUM_BYTES || length > MAX_FRAME_BYTES)
    return undefined;
  const body = bytes.subarray(0, -CHECKSUM_BYTES);
  if (toHex(checksum(body)) !== toHex(bytes.subarray(-CHECKSUM_BYTES))) return undefined;
  return { sequence, code, payload: body.subarray(HEAD_BYTES) };
}

/**
 * Returns the function to give each packet of a link. Any packet may be the first of a frame,
 * so the remains of a garbled reply never swallow the next one.
 */
export function joinPackets(onFrame: (frame: string) => void): (packet: Uint8Array) => void {
  let candidates: string[] = [];
  return (packet) => {
    if (packet.length === 0) return;
    const hex = toHex(packet);
    candidates = [...candidates, ""]
      .map((start) => start + hex)
      .filter((frame) => frame.length <= 2 * MAX_FRAME_BYTES);
    const whole = candidates.find(parseFrame);
    if (whole === undefined) return;
    candidates = [];
    onFrame(whole);
  };
}
