import { useState, type ReactElement } from "react";

import { version } from "../../../package.json";
import type { ImportPlan } from "../../Commands/SiteActions";
import { FactCard, Notice, type NoticeProps } from "../../Components/Cards";
import type { IconName } from "../../Components/ThemedText";
import { Page, PageScroll } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { ActionRow } from "../../Components/Rows";
import { useAction } from "../../Components/useAction";
import { counted } from "../../Wording/Phrases";
import { pickFile, shareFile } from "../../Platform/Files";
import { useEngine } from "../../Providers/EngineProvider";
import type { DocumentName, PageProps } from "../Routes";
import { ConflictDialog } from "./ConflictDialog";

const DOCUMENTS: [DocumentName, IconName][] = [
  ["User guide", "book-open-variant-outline"],
  ["User agreement", "file-document-outline"],
  ["Privacy policy", "shield-check-outline"],
];

export function Settings({ navigation }: PageProps<"Settings">): ReactElement {
  const { siteActions } = useEngine();
  const [undecided, setUndecided] = useState<ImportPlan>();
  const [report, setReport] = useState<NoticeProps>();
  const refuse = (text: string): void => setReport({ tone: "bad", title: "Nothing was imported", text });

  const apply = useAction(async (plan: ImportPlan, replace: ReadonlySet<string>) => {
    setUndecided(undefined);
    const { groups, devices } = await siteActions.applyImport(plan, replace);
    setReport({
      icon: "check",
      tone: "good",
      title: `Imported ${counted(groups.length, "group")} and ${counted(devices.length, "lamp")}`,
      text:
        devices.length > 0
          ? "A file can be older than its lamps, so none counts as confirmed until it answers this phone."
          : undefined,
    });
  }, refuse);

  const importConfig = useAction(async () => {
    setReport(undefined);
    const bytes = await pickFile();
    if (!bytes) return;
    const plan = siteActions.planImport(bytes);
    if (plan.conflicts.length > 0) setUndecided(plan);
    else apply(plan, new Set());
  }, refuse);

  const exportConfig = useAction(() => shareFile(siteActions.exportFile()));

  return (
    <Page header={<PageHeader back="Home" title="Settings" />}>
      <PageScroll>
        <ActionRow
          icon="folder-cog-outline"
          label="Group settings"
          onPress={() => navigation.navigate("GroupSettings")}
        />
        <ActionRow
          icon="export-variant"
          label="Export config"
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
          conflicts={undecided.conflicts}
          onDecided={(replace) => apply(undecided, replace)}
          onCancel={() => setUndecided(undefined)}
        />
      )}
    </Page>
  );
}
