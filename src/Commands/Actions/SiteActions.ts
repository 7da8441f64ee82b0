import { choose } from "../../Edits/ChoiceEdits";
import { bindDevice, moveDevice, replaceController, unbindDevices } from "../../Edits/DeviceEdits";
import { createGroup, deleteGroup, placeGroup, renameGroup } from "../../Edits/GroupEdits";
import { addReading, saveDefaults } from "../../Edits/HistoryEdits";
import { dismissDamage } from "../../Edits/RepairSite";
import { lampNeeds } from "../../Lamps/LampNeeds";
import { checkedLampName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { groupTarget, lampTarget, WHOLE_SITE } from "../../Lamps/Target";
import type { SiteDraft } from "../../Storage/SiteDraft";
import type { SiteStore } from "../../Storage/SiteStore";
import type { CommandQueue } from "../CommandQueue";
import type { Found } from "../LampResult";

/** A group, none, or a new one, which starts with the settings of `modelId`. */
export type Destination = { id: string } | { newName: string; modelId?: string } | null;

interface Binding extends Pick<Found, "defaults" | "reading" | "battery"> {
  hwId: string;
  name: string;
  group: Destination;
}

function groupIdOf(draft: SiteDraft, destination: Destination): string | null {
  if (destination === null || "id" in destination) return destination && draft.group(destination.id).id;
  return createGroup(draft, destination.newName, draft.site.groups.get(destination.modelId ?? ""));
}

/** Changes to which lamps and groups there are. */
export class SiteActions {
  constructor(
    private readonly store: SiteStore,
    private readonly queue: CommandQueue,
  ) {}

  /** The lamp then gets its group's settings and a whole check. */
  async bind({ hwId, name, group, defaults, reading, battery }: Binding): Promise<Device> {
    const device = await this.store.change((draft) => {
      const id = bindDevice(draft, hwId, name);
      if (defaults) saveDefaults(draft, draft.device(id), defaults);
      if (reading) addReading(draft, id, reading);
      moveDevice(draft, id, groupIdOf(draft, group));
      draft.editNotes(hwId, { awaitsCheck: true });
      return draft.device(id);
    });
    this.queue.withdraw([device]);
    this.queue.start("check", [lampTarget(device.id)], [device], { defaults, reading, battery });
    return device;
  }

  /** The old controller need not answer. */
  async replaceController(device: Device, hwId: string): Promise<number> {
    await this.store.change((draft) => replaceController(draft, device.id, hwId));
    this.queue.withdraw([{ hwId }]);
    return this.queue.start("check", [lampTarget(device.id)]);
  }

  renameLamp(deviceId: string, name: string): Promise<void> {
    return this.store.change((draft) =>
      choose(draft, draft.device(deviceId), { name: checkedLampName(name) }),
    );
  }

  /**
   * Stored at once; the lamps in range then get their join or leave. With `keepsOwn`, a lamp keeps its own
   * settings, and one in another mesh is not moved.
   */
  async move(
    deviceIds: string[],
    destination: Destination,
    { keepsOwn = false } = {},
  ): Promise<{ groupId: string | null; runId: number }> {
    const { groupId, lamps } = await this.store.change((draft) => {
      const groupId = groupIdOf(draft, destination);
      for (const id of deviceIds) moveDevice(draft, id, groupId, keepsOwn);
      return { groupId, lamps: deviceIds.map((id) => draft.device(id)) };
    });
    const targets = [groupId === null ? WHOLE_SITE : groupTarget(groupId)];
    this.queue.withdraw(lamps);
    return { groupId, runId: this.queue.start("update", targets, lamps) };
  }

  /** The list changes with the lamp's acknowledgement. One that is in another group's mesh is left in it. */
  async leave(device: Device): Promise<number | undefined> {
    return this.isMovedElsewhere(device)
      ? void (await this.removeAnyway(device.id))
      : this.startLeave("leave", device);
  }

  async removeAnyway(deviceId: string): Promise<void> {
    await this.store.change((draft) => moveDevice(draft, deviceId, null));
  }

  /** A lamp in a mesh of this phone's is told to leave it first. Without an answer it stays bound, and a member. */
  async unbind(device: Device): Promise<number | undefined> {
    const { state } = lampNeeds(this.store, device).mesh;
    const isInOurMesh = state === "held" || state === "owed";
    return isInOurMesh ? this.startLeave("unbind", device) : void (await this.unbindAnyway(device));
  }

  unbindAnyway({ id }: Device): Promise<void> {
    return this.store.change((draft) => unbindDevices(draft, [draft.device(id)]));
  }

  createGroup(name: string): Promise<string> {
    return this.store.change((draft) => createGroup(draft, name));
  }

  renameGroup(groupId: string, name: string): Promise<void> {
    return this.store.change((draft) => renameGroup(draft, groupId, name));
  }

  placeGroup(groupId: string, position: number): Promise<void> {
    return this.store.change((draft) => placeGroup(draft, groupId, position));
  }

  deleteGroup(groupId: string): Promise<void> {
    return this.store.change((draft) => deleteGroup(draft, groupId));
  }

  dismissDamage(): Promise<void> {
    return this.store.change(dismissDamage);
  }

  private isMovedElsewhere(device: Device): boolean {
    return lampNeeds(this.store, device).mesh.state === "elsewhere";
  }

  private startLeave(operation: "leave" | "unbind", device: Device): number {
    this.queue.withdraw([device]);
    return this.queue.start(operation, [lampTarget(device.id)]);
  }
}
