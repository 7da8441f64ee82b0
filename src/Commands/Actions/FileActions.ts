import { groupTarget, lampsOf, type GroupOrSite } from "../../Lamps/Target";
import type { SiteStore } from "../../Storage/SiteStore";
import { phoneTimeOf, type Clock } from "../../Time/Clock";
import { exportSite } from "../../Transfer/ExportFile";
import type { HwIdFormat, NamedFile } from "../../Transfer/FileFormat";
import { checkRoom, importFile, type ImportOutcome } from "../../Transfer/ImportFile";
import { planImport, type ConflictChoice, type ImportPlan } from "../../Transfer/ImportPlan";
import { readExportFile } from "../../Transfer/ReadFile";
import { reportOf } from "../../Transfer/ReportFile";
import type { CommandQueue } from "../CommandQueue";

interface FileSetup {
  store: SiteStore;
  queue: CommandQueue;
  clock: Clock;
  hwIdFormat: HwIdFormat;
}

/** Export, import and the report. */
export class FileActions {
  constructor(private readonly setup: FileSetup) {}

  exportFile(): NamedFile {
    return exportSite(this.setup.store.site, phoneTimeOf(this.setup.clock));
  }

  /** Once the file has been handed to the share sheet. */
  noteExported(): Promise<void> {
    return this.setup.store.record((draft) => draft.editPhoneNotes({ exportedAt: draft.now }));
  }

  reportFile(target: GroupOrSite): NamedFile {
    return reportOf(this.setup.store.site, target, phoneTimeOf(this.setup.clock));
  }

  /** Checks the whole file and changes nothing. */
  planImport(bytes: Uint8Array): ImportPlan {
    const { store, clock, hwIdFormat } = this.setup;
    const plan = planImport(store.site, readExportFile(bytes, hwIdFormat), clock.now());
    checkRoom(store.site, plan);
    return plan;
  }

  async applyImport(
    { file }: ImportPlan,
    choices: ReadonlyMap<string, ConflictChoice>,
  ): Promise<ImportOutcome> {
    const { store, queue } = this.setup;
    const outcome = await store.change((draft) => importFile(draft, file, choices));
    queue.forget(outcome.devices);
    queue.withdraw(lampsOf(store.site, outcome.groupIds.map(groupTarget)));
    return outcome;
  }
}
