import { bindDevice, replaceController, setMembership, unbindDevice } from "../../Edits/DeviceEdits";
import { createGroup, deleteGroup, placeGroup, renameGroup } from "../../Edits/GroupEdits";
import { saveDefaults } from "../../Edits/HistoryEdits";
import { dismissDamage } from "../../Edits/RepairSite";
import type { LampDefaults } from "../../Lamps/LampReports";
import { checkedLampName } from "../../Lamps/Names";
import type { Device } from "../../Lamps/Records";
import { notesOf } from "../../Lamps/Site";
import { lampTarget, type GroupOrLamp } from "../../Lamps/Target";
import type { SiteStore } from "../../Storage/SiteStore";
import type { CommandQueue } from "../CommandQueue";

interface Binding {
  hwId: string;
  name: string;
  defaults: LampDefaults;
  group: { id: string } | { newName: string } | null;
}

/** Changes to which lamps and groups there are. Each cancels the unsent work that it makes pointless. */
export class SiteActions {
  constructor(
    private readonly store: SiteStore,
    private readonly queue: CommandQueue,
  ) {}

  /** The installer stands at the pole, so the lamp gets its group's settings, or a leave that it is owed, at once. */
  async bind({ hwId, name, defaults, group }: Binding): Promise<Device> {
    const device = await this.store.change((draft) => {
      const id = bindDevice(draft, hwId, name);
      saveDefaults(draft, id, defaults);
      if (group) setMembership(draft, id, "id" in group ? group.id : createGroup(draft, group.newName));
      return draft.device(id);
    });
    this.queue.withdraw([device]);
    this.queue.start({ type: group ? "join" : "catchUp" }, [lampTarget(device.id)]);
    return device;
  }

  /** The old controller need not answer. */
  async replaceController(device: Device, hwId: string): Promise<number> {
    await this.store.change((draft) => replaceController(draft, device.id, hwId));
    this.queue.forget([device, { hwId }]);
    return this.queue.start({ type: "join" }, [lampTarget(device.id)]);
  }

  renameLamp(deviceId: string, name: string): Promise<void> {
    return this.store.change((draft) => draft.editDevice(deviceId, { name: checkedLampName(name) }));
  }

  /** A join replaces a lamp's old membership, so a move is one join. The page of `target` shows the run. */
  async join(groupId: string, deviceIds: string[], target: GroupOrLamp): Promise<number> {
    return this.queue.start({ type: "join" }, [target], await this.regroup(deviceIds, groupId));
  }

  /** The list changes with the lamp's acknowledgement. One that is in another group's mesh is left in it. */
  async leave(device: Device): Promise<number | undefined> {
    if (notesOf(this.store.site, device.id).isInOtherMesh) return void (await this.removeAnyway(device.id));
    return this.startLeave("leave", device);
  }

  async removeAnyway(deviceId: string): Promise<void> {
    await this.regroup([deviceId], null);
  }

  /** A lamp in a mesh of this phone's is told to leave it first, and its record goes with the acknowledgement. */
  async unbind(device: Device): Promise<number | undefined> {
    const { site } = this.store;
    const isInOurMesh =
      (device.groupId !== null || site.owedLeaves.has(device.hwId)) &&
      !notesOf(site, device.id).isInOtherMesh;
    return isInOurMesh ? this.startLeave("unbind", device) : void (await this.unbindAnyway(device));
  }

  async unbindAnyway(device: Device): Promise<void> {
    await this.store.change((draft) => unbindDevice(draft, device.id));
    this.queue.forget([device]);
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

  async deleteGroup(groupId: string): Promise<void> {
    this.queue.forget(await this.store.change((draft) => deleteGroup(draft, groupId)));
  }

  dismissDamage(): Promise<void> {
    return this.store.change(dismissDamage);
  }

  private startLeave(type: "leave" | "unbind", device: Device): number {
    this.queue.withdraw([device]);
    return this.queue.start({ type }, [lampTarget(device.id)]);
  }

  private async regroup(deviceIds: string[], groupId: string | null): Promise<Device[]> {
    const lamps = await this.store.change((draft) =>
      deviceIds.map((id) => {
        setMembership(draft, id, groupId);
        return draft.device(id);
      }),
    );
    this.queue.forget(lamps);
    return lamps;
  }
}
