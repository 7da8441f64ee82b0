import type { ReactElement } from "react";

import { Card, HorizontalStack } from "../../Components/Layout";
import { Page, PageList } from "../../Components/Page";
import { StatusLabel, RESULT_LABELS } from "../../Components/StatusLabels";
import { ThemedText, Hint } from "../../Components/ThemedText";
import type { LogEntry } from "../../Lamps/Records";
import { logOf } from "../../Lamps/Site";
import { useSite } from "../../Providers/EngineState";
import { COMMAND_NAMES, dateTimeToSecond } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";

export function CommandLog({ route }: PageProps<"CommandLog">): ReactElement {
  const { target } = route.params;
  const site = useSite();
  const entries = logOf(site, target);
  const renderEntry = ({
    item: { command, status, deviceId, sentAt, error },
  }: {
    item: LogEntry;
  }): ReactElement => (
    <Card accessible testID="log-entry" style={{ gap: 3 }}>
      <HorizontalStack wrap spread>
        <ThemedText kind="row">{COMMAND_NAMES[command]}</ThemedText>
        <StatusLabel {...RESULT_LABELS[status]} />
      </HorizontalStack>
      <Hint>
        {[site.devices.get(deviceId)?.name, dateTimeToSecond(sentAt), error].filter(Boolean).join(" · ")}
      </Hint>
    </Card>
  );
  return (
    <Page target={target} title="Command log">
      <PageList data={entries} renderItem={renderEntry}>
        {entries.length === 0 && <Hint centred>Nothing has been sent lately.</Hint>}
      </PageList>
    </Page>
  );
}
