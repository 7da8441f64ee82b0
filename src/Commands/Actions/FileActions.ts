import type { GroupOrSite } from "../../Lamps/Target";
import type { SiteStore } from "../../Storage/SiteStore";
import { exportSite } from "../../Transfer/ExportFile";
import { fileAsSite, hasDatesTooFarAhead } from "../../Transfer/FileAsSite";
import type { HwIdFormat } from "../../Transfer/FileFormat";
import { checkLeastRoom, importFile, type ImportAnswers } from "../../Transfer/ImportFile";
import { importOutcomeOf, type ImportOutcome } from "../../Transfer/ImportOutcome";
import { planImport, type ImportPlan } from "../../Transfer/ImportPlan";
import type { BinaryFile, NamedFile } from "../../Transfer/NamedFile";
import { readExportFile } from "../../Transfer/ReadFile";
import { reportOf } from "../../Transfer/ReportFile";

/** Export, import and the report. */
export class FileActions {
  constructor(
    private readonly store: SiteStore,
    private readonly hwIdFormat: HwIdFormat,
  ) {}

  exportFile(): NamedFile {
    return exportSite(this.store.site, this.store.context.now);
  }

  /** Before the file goes to the share sheet, under which the app may be ended. Undo depends on it. */
  noteExported(): Promise<void> {
    return this.store.record((draft) => draft.editPhoneNotes({ exportedAt: draft.now }));
  }

  reportFile(target: GroupOrSite): Promise<BinaryFile> {
    return reportOf(this.store.site, target, this.store.context);
  }

  /** Checks the whole file and changes nothing. */
  planImport(bytes: Uint8Array): ImportPlan & { isClockWrong: boolean } {
    const { site, context } = this.store;
    const file = readExportFile(bytes, this.hwIdFormat);
    const plan = planImport(site, fileAsSite(file, context), context.now);
    checkLeastRoom(plan);
    return { ...plan, isClockWrong: hasDatesTooFarAhead(file, context.now) };
  }

  applyImport(plan: ImportPlan, answers: ImportAnswers): Promise<ImportOutcome> {
    return this.store.change((draft) => {
      const before = draft.site;
      const controllersInUse = importFile(draft, plan, answers);
      return importOutcomeOf(before, draft.site, draft.context, controllersInUse);
    });
  }
}
