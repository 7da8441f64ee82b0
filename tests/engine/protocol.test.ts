import * as fc from "fast-check";

import { fromHex, toHex } from "../../src/Bluetooth/Protocol/Bytes";
import { buildFrame, joinPackets } from "../../src/Bluetooth/Protocol/Frames";
import { hwIdOf } from "../../src/Bluetooth/Protocol/Identity";
import { decodeAnswer } from "../../src/Bluetooth/Protocol/Replies";
import { encodeRequest, meshIdOf } from "../../src/Bluetooth/Protocol/Requests";
import { DUSK, EVENING } from "../support/samples";

// The checksums here come from another implementation of CRC-16/CCITT-FALSE.
test("requests have the documented bytes", () => {
  expect(encodeRequest({ command: "powerMode", powerMode: "intelligent" }, 7, 0)).toBe("06070304331e");
  expect(encodeRequest({ command: "setClock" }, 257, Date.UTC(2027, 0, 6, 21, 15))).toBe(
    "0c010407eb0106012ad46bfb",
  );
  expect(encodeRequest({ command: "timeSchedule", schedule: EVENING }, 2, 0)).toBe(
    "1302010438012c6400783c00b4140078507fc2",
  );
  expect(fromHex(encodeRequest({ command: "photoSchedule", schedule: DUSK }, 0, 0))).toHaveLength(20);
  expect(meshIdOf("a")).toBe(0xe40c292c);
});

test("the last half second of a year rounds into the next", () => {
  expect(
    encodeRequest({ command: "setClock" }, 0, Date.UTC(2027, 11, 31, 23, 59, 59, 700)).slice(6, -4),
  ).toBe("07ec0101000000");
});

test.each([
  ["another sequence number", buildFrame(6, 0x85, [0, 7, 235, 1, 6, 0, 0, 0])],
  ["another command's code", buildFrame(5, 0x86, [0, 7, 235, 1, 6, 0, 0, 0])],
  ["the request's own echo", buildFrame(5, 0x05, [0, 7, 235, 1, 6, 0, 0, 0])],
  ["no status", buildFrame(5, 0x85, [])],
  ["a short payload", buildFrame(5, 0x85, [0, 7, 235])],
  ["a long payload", buildFrame(5, 0x85, [0, 7, 235, 1, 6, 0, 0, 0, 0])],
  ["the 31st of February", buildFrame(5, 0x85, [0, 7, 235, 2, 31, 0, 0, 0])],
  ["nothing", ""],
])("a reply with %s is no answer", (_, frame) => {
  expect(decodeAnswer(frame, "readClock", 5)).toBeUndefined();
});

test("no flipped bit leaves an acknowledgement standing", () => {
  const ack = fromHex(buildFrame(5, 0x83, [0]));
  expect(decodeAnswer(toHex(ack), "powerMode", 5)).toEqual({ ok: true, reply: {} });
  for (let bit = 0; bit < ack.length * 8; bit++) {
    const flipped = ack.map((byte, index) => (index === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte));
    expect(decodeAnswer(toHex(flipped), "powerMode", 5)).toBeUndefined();
  }
});

test("a reply comes out whole after any noise, in pieces of any size", () => {
  const reply = buildFrame(9, 0x87, [0, ...Array(40).fill(65)]);
  const noise = fc.array(fc.uint8Array({ maxLength: 20 }));
  const property = fc.property(noise, fc.integer({ min: 1, max: 20 }), (packets, size) => {
    const frames: string[] = [];
    const onPacket = joinPackets((frame) => frames.push(frame));
    packets.forEach(onPacket);
    for (let start = 0; start < reply.length / 2; start += size)
      onPacket(fromHex(reply).subarray(start, start + size));
    expect(frames).toEqual([reply]);
  });
  fc.assert(property, { seed: 1 });
});

test("only a controller's manufacturer data gives a MAC", () => {
  const ids = ["ffffc47f51000a1b", "4c00c47f51000a1b", "ffffc47f", ""].map((hex) => hwIdOf(fromHex(hex)));
  expect(ids).toEqual(["C4:7F:51:00:0A:1B", undefined, undefined, undefined]);
});
