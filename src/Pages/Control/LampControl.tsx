import { useEffect, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";

import { isRunning, succeeded } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { Hint } from "../../Components/Cards";
import { useConfirm } from "../../Components/ConfirmHost";
import { FieldError } from "../../Components/Field";
import { Card, HorizontalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { Page, PageScroll } from "../../Components/Page";
import { TargetPageHeader } from "../../Components/PageHeader";
import { PausedRunNotice, RunSummary } from "../../Components/Runs/RunCard";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { useLeaveGuard } from "../../Components/useLeaveGuard";
import { becomesCustomText, warningsBeforeSave } from "../../Forms/SaveWarnings";
import { openingForms, readForm, sameForm, type ScheduleForms } from "../../Forms/ScheduleForm";
import { MAX_NIGHT_MIN } from "../../Lamps/Limits";
import { MODES, type Mode } from "../../Lamps/Records";
import { totalMinutesOf } from "../../Lamps/Schedule";
import { useKeyboardShown } from "../../Platform/useKeyboardShown";
import { useEngine } from "../../Providers/EngineProvider";
import { usePageRun } from "../../Providers/RunState";
import { SIZE } from "../../Providers/Theme";
import { duration, MODE_NAMES } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { AlsoApplyTo } from "./AlsoApplyTo";
import { ModeTabs } from "./ModeTabs";
import { ScheduleEditor } from "./ScheduleEditor";

/** From this window height the chart stays in view, unless the keyboard needs its room. */
const PINNED_CHART_HEIGHT = 780;

export function LampControl({ navigation, route }: PageProps<"LampControl">): ReactElement {
  const { target } = route.params;
  const { store, lampActions } = useEngine();
  const confirm = useConfirm();
  const [opening] = useState(() => openingForms(store.site, target));
  const [mode, setMode] = useState(opening.mode);
  const [forms, setForms] = useState(opening.forms);
  const [alsoGroupIds, setAlsoGroupIds] = useState<string[]>([]);
  const [submitted, setSubmitted] = useState(false);
  const [sent, setSent] = useState<{ runId: number; mode: Mode; forms: ScheduleForms }>();
  const { height, fontScale } = useWindowDimensions();
  const isTyping = useKeyboardShown();
  const edited = MODES.filter((each) => !sameForm(forms[each], opening.forms[each]));
  const reading = readForm(forms[mode]);

  // One lamp's form stays until the lamp has acknowledged it, since nothing else holds what was typed.
  const latestRun = usePageRun(target, ["writeSchedule"]);
  const run = latestRun?.id === sent?.runId ? latestRun : undefined;
  const isUnsaved = edited.length > 0 || alsoGroupIds.length > 0 || (run !== undefined && isRunning(run));
  const leave = useLeaveGuard(isUnsaved);
  const delivered = sent?.forms === forms && sent.mode === mode && succeeded(run);
  useEffect(() => {
    if (delivered) leave(navigation.goBack);
  }, [delivered, leave, navigation]);

  const save = useAction(async () => {
    Keyboard.dismiss();
    setSubmitted(true);
    if (reading.problem) return;
    const { schedule } = reading;
    const other = edited.find((each) => each !== mode);
    const spare = other && target.kind === "group" ? readForm(forms[other]) : undefined;
    const keepsSpare = spare !== undefined && !spare.problem;
    const isEdited = edited.includes(mode) || mode !== opening.mode || sent !== undefined;
    const warnings = [
      ...warningsBeforeSave(store.site, { target, alsoGroupIds, schedule, isEdited }),
      ...(other && !keepsSpare ? [`Your changes on the ${MODE_NAMES[other]} tab will not be kept.`] : []),
    ];
    if (
      warnings.length > 0 &&
      !(await confirm({ title: "Save anyway?", text: warnings.join(" "), yes: "Save anyway" }))
    )
      return;
    const runId = await lampActions.saveSchedule(target, schedule, {
      spare: keepsSpare ? spare.schedule : undefined,
      alsoGroupIds,
    });
    if (target.kind === "group") leave(navigation.goBack);
    else setSent({ runId, mode, forms });
  });

  const pinned = !isTyping && height / fontScale >= PINNED_CHART_HEIGHT;
  const overview = (
    <View style={[styles.overview, pinned && styles.pinned]}>
      <ModeTabs mode={mode} onChange={setMode} />
      <Card style={styles.chart}>
        <NightChart schedule={reading.schedule} />
      </Card>
    </View>
  );
  const problem = submitted ? reading.problem && `Not saved. ${reading.problem}` : reading.totalError;
  const becomesCustom = run ? undefined : becomesCustomText(store.site, target, reading.schedule);
  const total = `Total ${duration(totalMinutesOf(reading.schedule))} of ${duration(MAX_NIGHT_MIN)}`;

  return (
    <Page
      header={
        <>
          <TargetPageHeader target={target} title="Lamp Control" />
          {pinned && overview}
        </>
      }
      shownRunId={run?.id}
      footer={
        <>
          {run && <RunSummary run={run} showsLamp onRetry={save} />}
          {becomesCustom !== undefined && (
            <ThemedText kind="detail" tone="custom" centred>
              {becomesCustom}
            </ThemedText>
          )}
          {problem ? (
            <FieldError>{problem}</FieldError>
          ) : (
            <Hint centred>
              {alsoGroupIds.length > 0 ? `${total} · for ${alsoGroupIds.length + 1} groups` : total}
            </Hint>
          )}
          <HorizontalStack wrap spread>
            <Button look="link" label="Discard" disabled={!isUnsaved} onPress={() => navigation.goBack()} />
            <Button look="main" icon="check" label="Save" style={styles.save} onPress={save} />
          </HorizontalStack>
        </>
      }
    >
      <PageScroll>
        <PausedRunNotice run={run} />
        {!pinned && overview}
        <ScheduleEditor
          form={forms[mode]}
          reading={reading}
          submitted={submitted}
          onChange={(form) => setForms({ ...forms, [mode]: form })}
        />
        {target.kind === "group" && (
          <AlsoApplyTo ownGroupId={target.id} chosenIds={alsoGroupIds} onChange={setAlsoGroupIds} />
        )}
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
