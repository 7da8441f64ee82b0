import { useState, type ReactElement } from "react";

import { askYesOrNo } from "../../Components/ConfirmHost";
import { VerticalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { ActionRow, Row } from "../../Components/Rows";
import { Icon, ThemedText, Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { undoTexts } from "../../Forms/SaveWarnings";
import { formFor, type ScheduleForm } from "../../Forms/ScheduleForm";
import { earlierSchedulesOf, undoOfLastSave } from "../../Lamps/EarlierSchedules";
import type { EarlierSchedule, Schedule } from "../../Lamps/Records";
import { sameJson } from "../../Lamps/Values";
import { useEngine } from "../../Providers/EngineProvider";
import { useSite } from "../../Providers/EngineState";
import { dayWithYear, MODE_NAMES, someNames } from "../../Wording/Phrases";
import { scheduleHours } from "../../Wording/ScheduleText";

function datesText({ from, until }: EarlierSchedule): string {
  if (!from) return `Until ${dayWithYear(until)}`;
  return [...new Set([dayWithYear(from), dayWithYear(until)])].join(" to ");
}

interface EarlierSchedulesProps {
  groupId: string;
  /** The tabs that hold something unsaved. */
  editedForms: ScheduleForm[];
  onPick: (schedule: Schedule) => void;
  onUndone: () => void;
}

/** The schedules that the group had before, and the way back from its last Save. */
export function EarlierSchedules(props: EarlierSchedulesProps): ReactElement | undefined {
  const { groupId, editedForms, onPick, onUndone } = props;
  const { store, lampActions } = useEngine();
  const site = useSite();
  const [isOpen, setOpen] = useState(false);
  const earlier = earlierSchedulesOf(site, groupId);
  const undone = undoOfLastSave(site, groupId);
  const toUndo = [...undone.groups.map(({ group }) => group), ...undone.own.map(({ device }) => device)];
  const typedForms = editedForms.filter(
    (form) => !earlier.some(({ schedule }) => sameJson(form, formFor(schedule))),
  );

  const pick = useAction(async (schedule: Schedule) => {
    const text = `It takes the place of what you typed on the ${MODE_NAMES[schedule.mode]} tab.`;
    const losesTyping = typedForms.some(({ mode }) => mode === schedule.mode);
    if (losesTyping && !(await askYesOrNo({ title: "Use this schedule?", text, yes: "Use it" }))) return;
    setOpen(false);
    onPick(schedule);
  });
  const undo = useAction(async () => {
    const typed = typedForms.length > 0 ? ["What you typed here will not be kept."] : [];
    const text = [...undoTexts(store, undone), ...typed].join("\n\n");
    if (!(await askYesOrNo({ title: "Undo last Save?", text, yes: "Undo last Save" }))) return;
    await lampActions.undoLastSave(groupId);
    onUndone();
  });

  if (earlier.length + toUndo.length === 0) return undefined;
  return (
    <>
      <ActionRow
        icon="history"
        label="Earlier schedules"
        aria-expanded={isOpen}
        endIcon={isOpen ? "chevron-up" : "chevron-down"}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && toUndo.length > 0 && (
        <ActionRow icon="undo" label="Undo last Save" detail={someNames(toUndo)} onPress={undo} />
      )}
      {isOpen &&
        earlier.map((entry, place) => (
          <Row key={place} testID={`earlier-${place}`} onPress={() => pick(entry.schedule)}>
            <VerticalStack>
              <ThemedText kind="row">{datesText(entry)}</ThemedText>
              <Hint>{`${MODE_NAMES[entry.schedule.mode]} ${scheduleHours(entry.schedule)}`}</Hint>
              <NightChart schedule={entry.schedule} size="small" />
            </VerticalStack>
            <Icon name="tray-arrow-down" />
          </Row>
        ))}
    </>
  );
}
