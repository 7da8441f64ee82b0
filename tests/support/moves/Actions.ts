import type { LightingValue, TimeSchedule } from "../../../src/Lamps/Records";
import { WHOLE_SITE } from "../../../src/Lamps/Target";
import { exportFrom, importInto } from "../judge/FileTrade";
import type { LampLedger } from "../judge/LampLedger";
import { JUDGED_SETTINGS, type JudgedSetting } from "../judge/LampValues";
import { isToBeUpdated } from "../judge/PhoneScreens";
import { readWorkbook } from "../readWorkbook";
import { DEFAULTS, DUSK, EVENING, SHORT } from "../samples";
import type { Moves, Scene } from "./Scene";

/** The second protocol's controllers keep it as `SHORT`. */
const NEARLY_SHORT: TimeSchedule = { ...SHORT, segments: [{ durationMin: 90, brightness: 44 }] };
const SCHEDULES = [EVENING, DUSK, SHORT, NEARLY_SHORT];
const GROUP_NAMES = ["Main Street", "Harbour", "Quay"];
const FIELDS_OF = { schedule: ["mode", "time", "photo"], powerMode: ["powerMode"] };

const runIdIn = ({ world, pick }: Scene) => pick(world.engine.runs.getState())?.id ?? 0;
const groupIdsIn = ({ world }: Scene) => [...world.site.groups.keys()];

function lampsOf({ judge, world }: Scene, ids: string[]) {
  return judge.lamps.filter(({ n }) =>
    ids.some((id) => [world.device(n)?.id, world.device(n)?.groupId].includes(id)),
  );
}

function order({ phone }: Scene, lamps: LampLedger[], settings: readonly JudgedSetting[] = JUDGED_SETTINGS) {
  for (const lamp of lamps) for (const setting of settings) phone.with(lamp).orders.add(setting);
}

/** Under Keep their own, what a Custom lamp holds stays what is chosen for it. Gives the lamps that are ordered. */
async function keepingTheirOwn(
  { judge, phone }: Scene,
  lamps: LampLedger[],
  keepsOwn: boolean,
  action: () => Promise<unknown>,
) {
  const rows = new Map(lamps.map((lamp) => [lamp, phone.row(lamp)!]));
  await action();
  if (!keepsOwn) return lamps;
  for (const [lamp, row] of rows) {
    if (isToBeUpdated(row) || !phone.isUpToDateOn(lamp)) continue;
    const lost = row.elsewhere.filter((setting) => phone.row(lamp)!.owed.includes(setting));
    judge.complain(phone, `lamp ${lamp.n} is not to keep its own`, lost);
  }
  return lamps.filter((lamp) => !rows.get(lamp)!.elsewhere.includes("mesh"));
}

async function chooseLighting(scene: Scene, value: LightingValue) {
  const { judge, phone, world, target, pick } = scene;
  if (!target) return;
  const isForGroup = target.kind === "group";
  const keepsOwn = isForGroup && pick([false, false, true]);
  const others = groupIdsIn(scene).filter((id) => id !== target.id);
  const options = { keepsOwn, alsoGroupIds: isForGroup ? pick([[], [], [], others]) : [] };
  const ids = [target.id, ...options.alsoGroupIds];
  const lamps = lampsOf(scene, ids);
  const setting = typeof value === "string" ? "powerMode" : "schedule";
  const owners = [...ids, ...lamps.map(({ n }) => world.device(n).id)];
  const mayChange = owners.flatMap((id) => FIELDS_OF[setting].map((field) => `${id} ${field}`));
  const ordered = await keepingTheirOwn(scene, lamps, keepsOwn, () =>
    judge.userChooses(phone, mayChange, () =>
      typeof value === "string"
        ? world.lamps.setPowerMode(target, value, options)
        : world.lamps.saveSchedule(target, value, options),
    ),
  );
  order(scene, ordered, [setting]);
  for (const lamp of keepsOwn ? [] : lamps)
    if (phone.wanted(lamp, setting).value !== judge.keptText(value))
      judge.complain(phone, `lamp ${lamp.n}`, [`its ${setting} was not stored`]);
}

/** For an action that may change any choice of the pole, and that orders everything. */
async function changePole(scene: Scene, action: () => Promise<unknown>, lamp = scene.lamp) {
  await scene.judge.userChooses(scene.phone, [scene.pole?.id ?? "new"], action);
  order(scene, [lamp]);
}

/** The change comes with the lamp's answer. */
async function askToLeave(scene: Scene, field: string, action: () => Promise<unknown>) {
  const { judge, phone, pole, lamp } = scene;
  phone.awaited.add(`${pole!.id} ${field}`);
  await judge.userChooses(phone, [...phone.awaited], action);
  order(scene, [lamp], ["mesh"]);
}

export async function allowSendingAgain(
  scene: Pick<Scene, "judge" | "phone" | "world">,
  purpose: "update" | "check",
) {
  const { judge, phone, world } = scene;
  const devices = world.walks.lampsThatCannotBeRead([WHOLE_SITE], purpose);
  await judge.userChooses(phone, [], () => world.walks.allowSendingAgain(devices));
  order(
    scene as Scene,
    judge.lamps.filter(({ n }) => devices.includes(world.device(n))),
  );
}

/** By the name of the engine's action. */
export const ACTIONS: Moves = {
  saveSchedule: (scene) => chooseLighting(scene, scene.pick(SCHEDULES)),
  setPowerMode: (scene) => chooseLighting(scene, scene.pick(["high", "medium", "low"])),
  async undoLastSave(scene) {
    const { judge, phone, world, group } = scene;
    if (!group) return;
    const mayChange = [...phone.choices.entries.keys()].flatMap((id) =>
      FIELDS_OF.schedule.map((field) => `${id} ${field}`),
    );
    const before = phone.choices.copy();
    await judge.userChooses(phone, mayChange, () => world.lamps.undoLastSave(group.id));
    const undone = [...before.entries.keys()].filter(
      (id) => JSON.stringify(before.entries.get(id)) !== JSON.stringify(phone.choices.entries.get(id)),
    );
    for (const lamp of judge.lamps) {
      const { mode } = before.pole(lamp.hwId)?.values ?? {};
      if (!mode) order(scene, lampsOf(scene, undone).includes(lamp) ? [lamp] : [], ["schedule"]);
      else if (phone.choices.pole(lamp.hwId)!.values.mode !== mode)
        judge.complain(phone, `lamp ${lamp.n}`, ["Undo has ended its own schedule"]);
    }
  },
  async restore(scene) {
    const { judge, phone, world, target, pick } = scene;
    const page = pick([target, undefined]) ?? WHOLE_SITE;
    const covered = page.kind === "site" ? judge.lamps : lampsOf(scene, [page.id]);
    const changed = covered.filter((lamp) => phone.row(lamp)?.elsewhere.length);
    await judge.userChooses(phone, [], () => world.lamps.restore(page));
    order(scene, changed);
  },
  keepAsOwn: ({ judge, phone, world, pole, lamp }) =>
    pole &&
    !phone.row(lamp)!.elsewhere.includes("mesh") &&
    judge.userChooses(phone, [pole.id], () => world.lamps.keepAsOwn(pole.id)),
  returnToGroupSettings(scene) {
    const { world, lamp, pole } = scene;
    if (pole && world.device(lamp.n).groupId)
      return changePole(scene, () => world.lamps.returnToGroupSettings(pole.id));
  },
  update: ({ world, pole }) => pole && world.lamps.update(pole.id),
  check: ({ world, pole }) => pole && world.lamps.check(pole.id),
  syncClock: ({ world, target }) => target && world.lamps.syncClock(target),
  readClock: ({ world, target }) => target && world.lamps.readClock(target),
  readData: ({ world, target }) => target && world.lamps.readData(target),
  test: ({ world, target }) => target && world.lamps.test(target),
  inspect: ({ world, pole, lamp }) => !pole && world.lamps.inspect(lamp.hwId),
  identify: ({ world, lamp }) => world.lamps.identify(lamp.hwId),

  updateAsIWalk: ({ world, target, pick }) =>
    world.walks.updateAsIWalk([pick([target, undefined]) ?? WHOLE_SITE]),
  checkAsIWalk: ({ world, group, pick }) => world.walks.checkAsIWalk(pick([group, undefined]) ?? WHOLE_SITE),
  finishRound(scene) {
    const { world, group, pick } = scene;
    const question = world.walks.finishQuestion(pick([group, undefined]) ?? WHOLE_SITE);
    const ticked = pick([
      [],
      question.likelyWalkedPastIds,
      question.unchecked.slice(0, 1).map(({ id }) => id),
    ]);
    for (const lamp of scene.judge.lamps) if (scene.phone.isLinkedTo(lamp)) lamp.troubles.add("cutShort");
    for (const lamp of lampsOf(scene, [...ticked])) lamp.troubles.add("walkedPast");
    return world.walks.finishRound(question, [...ticked]);
  },
  listAsNotAnswering({ world, pole, lamp }) {
    lamp.troubles.add("walkedPast");
    return pole && world.walks.listAsNotAnswering(world.device(lamp.n));
  },
  allowSendingAgain: (scene) => allowSendingAgain(scene, scene.pick(["update", "check"])),
  retry: (scene) => scene.world.engine.queue.retry(runIdIn(scene)),
  stop: (scene) => scene.world.engine.queue.stop(runIdIn(scene)),
  stopAll: ({ world }) => world.engine.queue.stopAll(),

  bind(scene) {
    const { world, group = null, pole, lamp } = scene;
    const binding = { hwId: lamp.hwId, name: `Pole ${lamp.n}`, defaults: DEFAULTS, group };
    lamp.troubles.add("cutShort");
    return !pole && changePole(scene, () => world.edits.bind(binding));
  },
  replaceController(scene) {
    const { judge, world, pole, lamp } = scene;
    const free = judge.lamps.find(({ n }) => !world.device(n));
    if (!pole || !free) return;
    for (const each of [lamp, free]) each.troubles.add("swapped");
    return changePole(scene, () => world.edits.replaceController(world.device(lamp.n), free.hwId), free);
  },
  async move(scene) {
    const { judge, phone, world, lamp, pole, group, pick } = scene;
    if (!pole) return;
    const keepsOwn = pick([false, true]);
    const newGroup = { newName: pick(GROUP_NAMES), modelId: world.device(lamp.n).groupId ?? undefined };
    const destination = group ?? pick([null, newGroup]);
    const ordered = await keepingTheirOwn(scene, [lamp], keepsOwn, () =>
      judge.userChooses(phone, [pole.id, "new"], () =>
        world.edits.move([pole.id], destination, { keepsOwn }),
      ),
    );
    order(scene, ordered, destination ? JUDGED_SETTINGS : ["mesh"]);
  },
  leave(scene) {
    const device = scene.world.device(scene.lamp.n);
    return device?.groupId && askToLeave(scene, "groupId", () => scene.world.edits.leave(device));
  },
  unbind(scene) {
    const device = scene.world.device(scene.lamp.n);
    return device && askToLeave(scene, "presence", () => scene.world.edits.unbind(device));
  },
  removeAnyway: (scene) =>
    scene.pole && askToLeave(scene, "groupId", () => scene.world.edits.removeAnyway(scene.pole!.id)),
  unbindAnyway: (scene) =>
    scene.pole && changePole(scene, () => scene.world.edits.unbindAnyway(scene.world.device(scene.lamp.n))),
  renameLamp: ({ judge, phone, world, pole, pick }) =>
    pole &&
    judge.userChooses(phone, [`${pole.id} name`], () =>
      world.edits.renameLamp(pole.id, pick(["Gate", "Corner"])),
    ),
  createGroup: ({ judge, phone, world, pick }) =>
    judge.userChooses(phone, ["new"], () => world.edits.createGroup(pick(GROUP_NAMES))),
  renameGroup: ({ judge, phone, world, group, pick }) =>
    group &&
    judge.userChooses(phone, [`${group.id} name`], () =>
      world.edits.renameGroup(group.id, pick(GROUP_NAMES)),
    ),
  placeGroup: ({ world, group }) => group && world.edits.placeGroup(group.id, 0),
  deleteGroup: ({ judge, phone, world, group }) =>
    group && judge.userChooses(phone, [`${group.id} presence`], () => world.edits.deleteGroup(group.id)),
  dismissDamage: ({ world }) => world.edits.dismissDamage(),

  exportFile: ({ judge, phone, files }) => files.push(exportFrom(judge, phone)),
  noteExported: ({ world }) => world.files.noteExported(),
  async reportFile({ world }) {
    const { bytes } = await world.files.reportFile(WHOLE_SITE);
    expect(await readWorkbook(bytes)).toHaveLength(world.site.devices.size);
  },
  applyImport({ judge, phone, files, pick }) {
    const file = pick([pick(files), exportFrom(judge, pick(judge.phones))]);
    const answer = pick(["newer", "newer", "newer", "replace", "skip"]);
    return importInto(judge, phone, file, {
      answer,
      removes: pick([true, false]),
      restores: pick([true, false]),
    });
  },
};
