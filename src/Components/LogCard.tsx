import type { ReactElement } from "react";

import type { LogEntry } from "../Lamps/Records";
import { COMMAND_NAMES, dateTimeToSecond } from "../Wording/Phrases";
import { Hint } from "./Cards";
import { ThemedText } from "./ThemedText";
import { Card, HorizontalStack } from "./Layout";
import { StatusLabel, RESULT_LABELS } from "./StatusLabels";

export function LogCard({ entry, lampName }: { entry: LogEntry; lampName?: string }): ReactElement {
  return (
    <Card accessible testID="log-entry" style={{ gap: 3 }}>
      <HorizontalStack wrap spread>
        <ThemedText kind="row">{COMMAND_NAMES[entry.command]}</ThemedText>
        <StatusLabel {...RESULT_LABELS[entry.status]} />
      </HorizontalStack>
      <Hint>{[lampName, dateTimeToSecond(entry.sentAt), entry.error].filter(Boolean).join(" · ")}</Hint>
    </Card>
  );
}
