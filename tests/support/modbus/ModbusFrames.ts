import { fromHex, toHex, uint } from "../../../src/Protocol/Bytes";
import type { FrameAnswer } from "../../../src/Protocol/LampProtocol";

const [READ, WRITE, WRITE_THEN_READ, EXCEPTION] = [0x03, 0x10, 0x17, 0x80];
const EXCEPTIONS: Record<number, string> = {
  0x02: "Illegal data address",
  0x03: "Illegal data value",
  0x04: "Device failure",
  0x20: "Wrong password",
  0x21: "Not logged in",
};

/** CRC-16/MODBUS, low byte first. */
export function checksum(bytes: Iterable<number>): number[] {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  }
  return [crc & 0xff, crc >> 8];
}

/** `unit` is the address that the controller answers to, and `body` a function with its fields. */
export function frameOf(unit: number, body: number[]): string {
  return toHex([unit, ...body, ...checksum([unit, ...body])]);
}

function words(...values: number[]): number[] {
  return values.flatMap((value) => uint(2, value));
}

export function read(register: number, count: number): number[] {
  return [READ, ...words(register, count)];
}

export function write(register: number, ...values: number[]): number[] {
  return [WRITE, ...words(register, values.length), 2 * values.length, ...words(...values)];
}

export function writeThenRead(
  register: number,
  bytes: number[],
  readRegister: number,
  count: number,
): number[] {
  return [WRITE_THEN_READ, ...words(readRegister, count, register, bytes.length / 2), bytes.length, ...bytes];
}

/** The registers that a reply carries. */
export function dataOf(reply: string): Uint8Array {
  return fromHex(reply).subarray(3, -2);
}

/** No reply is longer than two packets. */
export function joinPackets(onFrame: (frame: string) => void): (packet: Uint8Array) => void {
  let earlier: number[] = [];
  return (packet) => {
    const whole = [[...packet], [...earlier, ...packet]].find(
      (bytes) => toHex(checksum(bytes.slice(0, -2))) === toHex(bytes.slice(-2)),
    );
    earlier = [...packet];
    if (whole) onFrame(toHex(whole));
  };
}

export function answerTo(sent: string, received: string): FrameAnswer | undefined {
  const [unit, code = 0, , , , count = 0] = fromHex(sent);
  const [replyUnit, replyCode, reasonOrSize = 0] = fromHex(received);
  if (replyUnit !== unit) return undefined;
  if (replyCode === code + EXCEPTION) return { isRefusal: true, text: EXCEPTIONS[reasonOrSize] ?? "" };
  const echoes =
    code === WRITE
      ? received.startsWith(sent.slice(0, 12))
      : reasonOrSize === 2 * count && dataOf(received).length === 2 * count;
  return replyCode === code && echoes ? { isRefusal: false } : undefined;
}
