import { newStreet, openScan, positionOf, SCAN_CASES, timesRight } from "../support/scanning";

test("unbound controllers come first, by signal, and none is marked under a lamp that is added", async () => {
  const world = await newStreet();
  for (const n of [3, 4]) await world.bind(n, null);
  world.street.setPhone({ positionM: positionOf(4) - 5 });
  const scan = openScan(world);
  await world.clock.advance(2000);
  expect([scan.rows(), scan.strongest(), scan.nearest()]).toEqual([[5, 2, 6, 4, 3], undefined, 4]);
  await world.moveTo(positionOf(5));
  expect([scan.strongest(), scan.nearest()]).toEqual([5, undefined]);
});

test("none is marked while the lamp that has just been bound is silent for its check", async () => {
  const world = await newStreet();
  world.set(4, { zeroCurrent: true });
  await world.edits.bind({ hwId: world.hwId(4), name: "Pole 4", group: null });
  const scan = openScan(world, 4);
  expect(await world.clock.advance(15_000, () => scan.strongest() !== undefined)).toBe(false);
  expect([scan.nearest(), world.faults(4)]).toEqual([4, ["dark"]]);
});

test("after a pause the mark rests on no sample from before it", async () => {
  const world = await newStreet();
  const scan = openScan(world);
  await world.clock.advance(3000);
  world.engine.setForeground(false);
  await world.moveTo(positionOf(5));
  world.engine.setForeground(true);
  expect(await world.clock.advance(3000, () => scan.strongest() === 4)).toBe(false);
  expect(scan.strongest()).toBe(5);
});

test("on a walk of 90 m no row moves, the mark follows, and what is left behind falls silent", async () => {
  const world = await newStreet();
  const scan = openScan(world);
  await world.clock.advance(2000);
  const first = scan.rows();
  for (const n of [5, 6, 7]) {
    await world.moveTo(positionOf(n));
    expect(scan.strongest()).toBe(n);
  }
  expect([scan.rows(), scan.silent().sort()]).toEqual([
    [...first, 7, 8, 9],
    [2, 3, 4],
  ]);
  await world.clock.advance(120_000);
  expect([scan.isListening(), world.engine.scan.isListening]).toEqual([false, false]);
});

test("a controller that falls silent loses the mark until it is heard again", async () => {
  const world = await newStreet();
  world.street.setPhone({ positionM: positionOf(4) + 5 });
  const scan = openScan(world);
  await world.clock.advance(2000);
  world.set(4, { reachable: false });
  await world.clock.advance(4000);
  expect([scan.silent(), scan.strongest()]).toEqual([[4], 5]);
  world.set(4, { reachable: true });
  await world.clock.advance(1200);
  expect([scan.silent(), scan.strongest()]).toEqual([[], 4]);
});

test("a controller that this phone is linked to keeps the mark, though it does not advertise", async () => {
  const world = await newStreet({ discoverMs: 4500 });
  const scan = openScan(world);
  await world.clock.advance(2000);
  world.lamps.identify(world.hwId(4));
  await world.clock.until(() => world.lamp(4).lit);
  expect([scan.silent(), scan.strongest()]).toEqual([[], 4]);
});

test.each([0, 150, 300, 450, 1100, 2300])(
  "the nearest is on top when the permission is granted %i ms into a scan",
  async (delayMs) => {
    const world = await newStreet();
    world.street.setPhone({ permission: "denied" });
    const scan = openScan(world);
    await world.clock.advance(delayMs);
    world.street.setPhone({ permission: "granted" });
    await world.clock.advance(3000);
    expect([scan.rows()[0], scan.strongest()]).toEqual([4, 4]);
  },
);

test("nothing is marked while Bluetooth is off", async () => {
  const world = await newStreet();
  const scan = openScan(world);
  await world.clock.advance(2000);
  world.street.setPhone({ bluetooth: "off" });
  await world.clock.advance(1000);
  expect(scan.strongest()).toBeUndefined();
});

test.each(Object.entries(SCAN_CASES))("with 8 dB of noise, 95 times in 100: %s", async (_, isRight) => {
  const count = await timesRight(isRight, 100, (noiseSeed) => ({ signalNoiseDb: 8, noiseSeed }));
  expect(count).toBeGreaterThanOrEqual(95);
});
