import { openDemoStreet, addAllLamps } from "../../src/Simulator/DemoStreet";
import { MemoryStorage } from "../support/MemoryStorage";
import { mac, range } from "../support/samples";
import { VirtualClock } from "../support/VirtualClock";
import { World } from "../support/World";

const meanOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Every signal of each lamp. */
async function listen(world: World, ms: number) {
  const signals = new Map<string, number[]>();
  const stop = world.radio.listen(({ address, rssi }) =>
    signals.set(address, [...(signals.get(address) ?? []), rssi]),
  );
  await world.clock.advance(ms);
  stop();
  return signals;
}

test("noise has the deviation asked for around the signal at the pole, and repeats with its seed", async () => {
  const heard = async (noiseSeed: number) =>
    (await listen(await World.open(1, { timings: { signalNoiseDb: 8, noiseSeed } }), 500_000)).get(mac(1))!;
  const signals = await heard(1);
  expect(Math.abs(meanOf(signals) + 55)).toBeLessThan(1);
  expect(Math.sqrt(meanOf(signals.map((rssi) => (rssi + 55) ** 2)))).toBeCloseTo(8, 0);
  expect(await heard(1)).toEqual(signals);
  expect(await heard(2)).not.toEqual(signals);
});

test("at 8 dB of noise, three advertisements tell the pole overhead 95 times in 100", async () => {
  const world = await World.open(9, { timings: { signalNoiseDb: 8 } });
  world.spreadOut();
  world.street.setPhone({ positionM: 120 });
  let right = 0;
  for (let trial = 0; trial < 100; trial++) {
    const [[strongest]] = [...(await listen(world, 1500))].sort(([, a], [, b]) => meanOf(b) - meanOf(a));
    if (strongest === mac(5)) right++;
  }
  expect(right).toBeGreaterThanOrEqual(95);
});

test("exactly the lamps within 75 m are heard, also after one has moved", async () => {
  const world = await World.open(12);
  world.spreadOut();
  for (const positionM of [-75, 0, 74, 75, 76, 150, 225, 405, 406]) {
    world.street.setPhone({ positionM });
    const near = range(12).filter((n) => Math.abs((n - 1) * 30 - positionM) <= 75);
    expect([...(await listen(world, 500)).keys()].sort()).toEqual(near.map(mac));
  }
  world.set(1, { positionM: 400 });
  expect([...(await listen(world, 500)).keys()]).toEqual([mac(1)]);
});

test("advertising looks at no more lamps on a road of 1,000 poles than on one of 100", async () => {
  async function looksAmong(poles: number) {
    const world = await World.open(poles);
    world.spreadOut();
    world.street.setPhone({ positionM: 1500 });
    const rssiOf = jest.spyOn(world.street, "rssiOf");
    await listen(world, 5000);
    return rssiOf.mock.calls.length;
  }
  expect(await looksAmong(1000)).toBe(await looksAmong(100));
});

test("the demo's spare is heard all along the road, below the pole overhead, and is not added with the poles", async () => {
  const street = await openDemoStreet(new MemoryStorage(), new VirtualClock());
  const spare = [...street.lamps.values()].find(({ isSpare }) => isSpare)!;
  for (const pole of street.poles.filter(({ reachable }) => reachable)) {
    street.setPhone({ positionM: pole.positionM! });
    expect(street.rssiOf(spare)).toBeLessThan(street.rssiOf(pole)!);
  }
  const world = await World.open(0);
  await world.engine.store.change((draft) => addAllLamps(draft, street));
  const devices = [...world.site.devices.values()];
  expect([devices.length, JSON.stringify(devices).includes(spare.hwId)]).toEqual([12, false]);
});
