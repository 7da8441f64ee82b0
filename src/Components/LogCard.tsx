import type { ReactElement } from "react";

import type { LogEntry } from "../Lamps/Records";
import { COMMAND_NAMES, dateTimeToSecond } from "../Lamps/Wording";
import { Hint } from "./Cards";
import { Words } from "./Ink";
import { Card, Line } from "./Layout";
import { Mark, RESULT_MARKS } from "./Marks";

export function LogCard({ entry, lampName }: { entry: LogEntry; lampName?: string }): ReactElement {
  return (
    <Card accessible testID="log-entry" style={{ gap: 3 }}>
      <Line wrap spread>
        <Words kind="row">{COMMAND_NAMES[entry.command]}</Words>
        <Mark {...RESULT_MARKS[entry.status]} />
      </Line>
      <Hint>{[lampName, dateTimeToSecond(entry.sentAt), entry.error].filter(Boolean).join(" · ")}</Hint>
    </Card>
  );
}
