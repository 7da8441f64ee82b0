import { useState, type ReactElement } from "react";

import { version } from "../../../package.json";
import { FactCard, Notice, type NoticeProps } from "../../Components/Cards";
import { askYesOrNo } from "../../Components/ConfirmHost";
import { Page, PageScroll } from "../../Components/Page";
import { ActionRow } from "../../Components/Rows";
import type { IconName } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { phoneNotesOf } from "../../Lamps/Site";
import { pickFile, shareFile } from "../../Platform/Files";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import type { ImportAnswers } from "../../Transfer/ImportFile";
import { hasRemovals, type ImportPlan } from "../../Transfer/ImportPlan";
import { describeOutcome } from "../../Wording/ImportText";
import { dateTime } from "../../Wording/Phrases";
import type { DocumentName, PageProps } from "../Routes";
import { ConflictDialog } from "./ConflictDialog";

const DOCUMENTS: [DocumentName, IconName][] = [
  ["User guide", "book-open-variant-outline"],
  ["User agreement", "file-document-outline"],
  ["Privacy policy", "shield-check-outline"],
];

const WRONG_CLOCK = {
  title: "One of the two clocks is wrong",
  text: "The file has dates over a day ahead of this phone. Its checks and findings from then are left out, and its edits count as undated.",
  yes: "Import anyway",
};

export function Settings({ navigation }: PageProps<"Settings">): ReactElement {
  const { fileActions } = useEngine();
  const { exportedAt } = phoneNotesOf(useSite());
  const [undecided, setUndecided] = useState<ImportPlan>();
  const [report, setReport] = useState<NoticeProps>();
  const refuse = (text: string): void => setReport({ tone: "bad", title: "Nothing was imported", text });

  const apply = useAction(async (plan: ImportPlan, answers: ImportAnswers) => {
    setUndecided(undefined);
    const { title, lines } = describeOutcome(await fileActions.applyImport(plan, answers));
    setReport({ icon: "check", tone: "good", title, text: lines.join("\n\n") || undefined });
  }, refuse);

  const importConfig = useAction(async () => {
    setReport(undefined);
    const bytes = await pickFile();
    if (!bytes) return;
    const plan = fileActions.planImport(bytes);
    if (plan.isClockWrong && !(await askYesOrNo(WRONG_CLOCK))) return;
    if (plan.conflicts.length > 0 || hasRemovals(plan)) setUndecided(plan);
    else apply(plan, { conflicts: new Map() });
  }, refuse);

  const exportConfig = useAction(async () => {
    await fileActions.noteExported();
    await shareFile(fileActions.exportFile());
  });

  return (
    <Page back="Home" title="Settings">
      <PageScroll>
        <ActionRow
          icon="folder-cog-outline"
          label="Group settings"
          onPress={() => navigation.navigate("GroupSettings")}
        />
        <ActionRow
          icon="export-variant"
          label="Export config"
          detail={exportedAt ? `Last file made ${dateTime(exportedAt)}` : "Never exported from this phone"}
          endIcon="dots-horizontal"
          onPress={exportConfig}
        />
        <ActionRow icon="import" label="Import config" endIcon="dots-horizontal" onPress={importConfig} />
        {report && <Notice {...report} />}
        {DOCUMENTS.map(([name, icon]) => (
          <ActionRow
            key={name}
            icon={icon}
            label={name}
            onPress={() => navigation.navigate("Document", { name })}
          />
        ))}
        <FactCard facts={[["App version", version]]} />
      </PageScroll>
      {undecided && (
        <ConflictDialog
          plan={undecided}
          onDecided={(answers) => apply(undecided, answers)}
          onCancel={() => setUndecided(undefined)}
        />
      )}
    </Page>
  );
}
