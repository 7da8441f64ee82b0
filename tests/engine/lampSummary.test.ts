import { findingsOf } from "../../src/Lamps/LampHealth";
import { lampStatus } from "../../src/Lamps/LampStatus";
import { summarizeLamp } from "../../src/Lamps/LampSummary";
import { DUSK, EVENING, SHORT } from "../support/samples";
import { World } from "../support/World";

test("a kept summary equals a fresh one after every change, and another lamp's contact leaves it alone", async () => {
  const world = await World.holding(EVENING, 3);
  const { store } = world.engine;
  // Fixed, as it is on screen for a minute at a time.
  const context = { ...store.context, now: store.context.now + 3_600_000 };
  const stale: string[] = [];
  store.state.subscribe((site) => {
    for (const device of site.devices.values()) {
      const fresh = {
        device,
        status: lampStatus({ site, context }, device),
        findings: findingsOf(site, device),
      };
      if (JSON.stringify(summarizeLamp({ site, context }, device)) !== JSON.stringify(fresh))
        stale.push(device.name);
    }
  });

  world.set(3, { reachable: false });
  await world.save(DUSK);
  await world.save(SHORT, world.alone(1));
  await world.ended(world.lamps.setPowerMode(world.group, "low"));
  const untouched = summarizeLamp({ site: world.site, context }, world.device(2));
  world.set(1, { zeroCurrent: true });
  await world.ended(world.lamps.check(world.device(1).id));
  expect(summarizeLamp({ site: world.site, context }, world.device(2))).toBe(untouched);

  world.street.alter(world.hwId(1), { meshAddress: world.address(2) });
  await world.ended(world.lamps.readData(world.alone(1)));
  await world.edits.deleteGroup(world.group.id);
  await world.catchUp();
  expect(stale).toEqual([]);
});
