import { useEffect, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";

import { succeeded } from "../../Commands/RunView";
import { Button } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { useConfirm } from "../../Components/ConfirmHost";
import { FieldError } from "../../Components/Field";
import { Card, HorizontalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { Page, PageScroll } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { useLeaveGuard } from "../../Components/useLeaveGuard";
import { MAX_NIGHT_MIN } from "../../Lamps/Limits";
import { MODES } from "../../Lamps/Records";
import { eveningSegments, minutesOf } from "../../Lamps/Schedule";
import { openingForms, readForm, sameForm, type ScheduleForms } from "../../Forms/ScheduleForm";
import { customMembers } from "../../Lamps/Site";
import { duration, MODE_NAMES, someNames } from "../../Wording/Phrases";
import { useEngine } from "../../Providers/EngineProvider";
import { useNameOf, useRunOf } from "../../Providers/EngineState";
import { SIZE } from "../../Providers/Theme";
import type { PageProps } from "../Routes";
import { ModeTabs } from "./ModeTabs";
import { ScheduleEditor } from "./ScheduleEditor";

/** From this window height the chart stays in view, and the keyboard still leaves room for a row. */
const PINNED_CHART_HEIGHT = 780;

export function LampControl({ navigation, route }: PageProps<"LampControl">): ReactElement {
  const { owner } = route.params;
  const { store, lampActions } = useEngine();
  const confirm = useConfirm();
  const [opening] = useState(() => openingForms(store.site, owner));
  const [mode, setMode] = useState(opening.mode);
  const [forms, setForms] = useState(opening.forms);
  const [submitted, setSubmitted] = useState(false);
  const [sent, setSent] = useState<{ runId: number; forms: ScheduleForms }>();
  const { height, fontScale } = useWindowDimensions();
  const edited = MODES.filter((each) => !sameForm(forms[each], opening.forms[each]));
  const leave = useLeaveGuard(edited.length > 0);
  const reading = readForm(forms[mode]);

  // One lamp's form stays until the lamp has acknowledged it, since nothing else holds what was typed.
  const latestRun = useRunOf(owner, ["schedule"]);
  const run = latestRun?.id === sent?.runId ? latestRun : undefined;
  const delivered = sent?.forms === forms && succeeded(run);
  useEffect(() => {
    if (delivered) leave(navigation.goBack);
  }, [delivered, leave, navigation]);

  const save = useAction(async () => {
    Keyboard.dismiss();
    setSubmitted(true);
    if (reading.problem) return;
    const other = edited.find((each) => each !== mode);
    const spare = other && owner.type === "group" ? readForm(forms[other]) : undefined;
    const keepsSpare = spare !== undefined && !spare.problem;
    const custom = customMembers(store.site, owner, "customSchedule");
    const losses = [
      custom.length > 0 && `This replaces the custom schedule of ${someNames(custom)}.`,
      other && !keepsSpare && `Your changes on the ${MODE_NAMES[other]} tab will not be kept.`,
    ].filter(Boolean);
    if (
      losses.length > 0 &&
      !(await confirm({ title: "Save anyway?", text: losses.join(" "), yes: "Save anyway" }))
    )
      return;
    const runId = await lampActions.saveSchedule(
      owner,
      reading.schedule,
      keepsSpare ? spare.schedule : undefined,
    );
    if (owner.type === "group") leave(navigation.goBack);
    else setSent({ runId, forms });
  });

  const pinned = height / fontScale >= PINNED_CHART_HEIGHT;
  const overview = (
    <View style={[styles.overview, pinned && styles.pinned]}>
      <ModeTabs mode={mode} onChange={setMode} />
      <Card style={styles.chart}>
        <NightChart schedule={reading.schedule} />
      </Card>
    </View>
  );
  const problem = submitted ? reading.problem && `Not saved. ${reading.problem}` : reading.totalError;

  return (
    <Page
      header={
        <>
          <PageHeader back={useNameOf(owner)} title="Lamp Control" />
          {pinned && overview}
        </>
      }
      shownRunId={run?.id}
      footer={
        <>
          {run && <RunCard run={run} />}
          {problem ? (
            <FieldError>{problem}</FieldError>
          ) : (
            <Hint
              centred
            >{`Total ${duration(minutesOf(eveningSegments(reading.schedule)))} of ${duration(MAX_NIGHT_MIN)}`}</Hint>
          )}
          <HorizontalStack wrap spread>
            <Button
              look="link"
              label="Discard"
              disabled={edited.length === 0}
              onPress={() => navigation.goBack()}
            />
            <Button look="main" icon="check" label="Save" style={styles.save} onPress={save} />
          </HorizontalStack>
        </>
      }
    >
      <PageScroll>
        {!pinned && overview}
        <ScheduleEditor
          form={forms[mode]}
          reading={reading}
          submitted={submitted}
          onChange={(form) => setForms({ ...forms, [mode]: form })}
        />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 8 },
  pinned: { paddingHorizontal: SIZE.margin, paddingBottom: 8 },
  chart: { paddingVertical: 6 },
  save: { minWidth: 140 },
});
