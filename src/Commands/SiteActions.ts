import type { Clock } from "../Time/Clock";
import { bindDevice, setMembership, unbindDevice } from "../Edits/DeviceEdits";
import { createGroup, deleteGroup, placeGroup, renameGroup } from "../Edits/GroupEdits";
import { saveDefaults, type LampDefaults } from "../Edits/HistoryEdits";
import { isOwedLeave } from "../Lamps/LampStatus";
import { checkedLampName } from "../Lamps/Names";
import type { Device } from "../Lamps/Records";
import type { Owner } from "../Lamps/Site";
import { exportSite, type NamedFile } from "../Transfer/ExportFile";
import {
  checkRoom,
  findConflicts,
  importFile,
  type Conflict,
  type ImportOutcome,
} from "../Transfer/ImportFile";
import { readExportFile, type CheckedFile } from "../Transfer/ReadFile";
import type { SiteStore } from "../Storage/SiteStore";
import type { CommandQueue } from "./CommandQueue";
import { catchUpErrand, leaveErrand } from "./Operations/UpdateLamp";

interface Binding {
  hwId: string;
  name: string;
  defaults: LampDefaults;
  group: { id: string } | { newName: string } | null;
}

export interface ImportPlan {
  file: CheckedFile;
  conflicts: Conflict[];
}

/** Changes to which lamps and groups there are. Each cancels the unsent work that it makes pointless. */
export class SiteActions {
  constructor(
    private readonly store: SiteStore,
    private readonly queue: CommandQueue,
    private readonly clock: Clock,
  ) {}

  /** The installer stands at the pole, so a lamp bound into a group gets the group's settings at once. */
  async bind({ hwId, name, defaults, group }: Binding): Promise<Device> {
    const device = await this.store.change((draft) => {
      const id = bindDevice(draft, hwId, name);
      saveDefaults(draft, id, defaults);
      if (group) setMembership(draft, id, "id" in group ? group.id : createGroup(draft, group.newName));
      return draft.device(id);
    });
    if (group)
      this.queue.start(catchUpErrand("join", { type: "device", id: device.id }, this.clock), [device]);
    return device;
  }

  renameLamp(deviceId: string, name: string): Promise<void> {
    return this.store.change((draft) => draft.editDevice(deviceId, { name: checkedLampName(name) }));
  }

  /** A join replaces a lamp's old membership, so a move is one join. `owner` shows the run. */
  async join(groupId: string, deviceIds: string[], owner: Owner): Promise<number> {
    const lamps = await this.regroup(deviceIds, groupId);
    return this.queue.start(catchUpErrand("join", owner, this.clock), lamps);
  }

  leave(device: Device, owner: Owner): number {
    this.queue.withdraw([device]);
    return this.queue.start(leaveErrand("leave", owner), [device]);
  }

  async removeAnyway(deviceId: string): Promise<void> {
    await this.regroup([deviceId], null);
  }

  /** A lamp in a mesh is told to leave it first, and its record goes with the acknowledgement. */
  async unbind(device: Device): Promise<void> {
    if (device.groupId === null && !isOwedLeave(this.store.site, device)) return this.unbindAnyway(device);
    this.queue.withdraw([device]);
    this.queue.start(leaveErrand("unbind", { type: "device", id: device.id }), [device]);
  }

  async unbindAnyway(device: Device): Promise<void> {
    await this.store.change((draft) => unbindDevice(draft, device.id));
    this.queue.withdraw([device]);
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
    this.queue.withdraw(await this.store.change((draft) => deleteGroup(draft, groupId)));
  }

  exportFile(): NamedFile {
    return exportSite(this.store.site, this.clock.now());
  }

  /** Checks the whole file and changes nothing. */
  planImport(bytes: Uint8Array): ImportPlan {
    const file = readExportFile(bytes);
    checkRoom(this.store.site, file);
    return { file, conflicts: findConflicts(this.store.site, file) };
  }

  async applyImport({ file }: ImportPlan, replace: ReadonlySet<string>): Promise<ImportOutcome> {
    const outcome = await this.store.change((draft) => importFile(draft, file, replace));
    this.queue.withdraw(outcome.devices);
    return outcome;
  }

  private async regroup(deviceIds: string[], groupId: string | null): Promise<Device[]> {
    const lamps = await this.store.change((draft) =>
      deviceIds.map((id) => {
        setMembership(draft, id, groupId);
        return draft.device(id);
      }),
    );
    this.queue.withdraw(lamps);
    return lamps;
  }
}
