import { useState, type ReactElement } from "react";

import { Field } from "../../Components/Field";
import { AddRow } from "../../Components/Rows";
import { MAX_TIME_SEGMENTS, PHOTO_RUN_TIMES } from "../../Lamps/Limits";
import { startOfSegment } from "../../Lamps/Schedule";
import { newRowAfter, type FormReading, type ScheduleForm } from "../../Forms/ScheduleForm";
import { timeSpan } from "../../Wording/Phrases";
import { segmentTitle } from "../../Wording/ScheduleText";
import { SegmentEditor } from "./SegmentEditor";

function whenOf({ schedule, startError }: FormReading, index: number): string {
  const afterLast = `After ${segmentTitle(schedule.mode, index - 1).toLowerCase()}`;
  if (schedule.mode === "photo")
    return index === 0 ? "From dusk" : index < PHOTO_RUN_TIMES ? afterLast : "Before dawn, outside the total";
  if (startError) return index === 0 ? "From the start time" : afterLast;
  return timeSpan(startOfSegment(schedule, index), startOfSegment(schedule, index + 1));
}

interface ScheduleEditorProps {
  form: ScheduleForm;
  reading: FormReading;
  submitted: boolean;
  onChange: (form: ScheduleForm) => void;
}

export function ScheduleEditor({ form, reading, submitted, onChange }: ScheduleEditorProps): ReactElement {
  const [typingStart, setTypingStart] = useState(false);
  const { mode, rows } = form;
  const setRows = (changed: typeof rows): void => onChange({ ...form, rows: changed });
  return (
    <>
      {rows.map((row, index) => (
        <SegmentEditor
          key={`${mode} ${index}`}
          title={segmentTitle(mode, index)}
          when={whenOf(reading, index)}
          fields={row}
          brightness={reading.schedule.segments[index]?.brightness ?? 0}
          errors={reading.rowErrors[index] ?? {}}
          submitted={submitted}
          onChange={(fields) => setRows(rows.map((other, place) => (place === index ? fields : other)))}
          onRemove={
            mode === "time" && rows.length > 1
              ? () => setRows(rows.filter((_, place) => place !== index))
              : undefined
          }
        >
          {mode === "time" && index === 0 && (
            <Field
              label="Start time, as 18:30 or 1830"
              aria-label="Start time"
              inputMode="numeric"
              returnKeyType="done"
              value={form.start}
              error={typingStart && !submitted ? undefined : reading.startError}
              onChangeText={(start) => onChange({ ...form, start })}
              onFocus={() => setTypingStart(true)}
              onBlur={() => setTypingStart(false)}
            />
          )}
        </SegmentEditor>
      ))}
      {mode === "time" && (
        <AddRow
          label="Add segment"
          detail={`${rows.length} of ${MAX_TIME_SEGMENTS} used`}
          disabled={rows.length >= MAX_TIME_SEGMENTS}
          onPress={() => setRows([...rows, newRowAfter(reading.schedule)])}
        />
      )}
    </>
  );
}
