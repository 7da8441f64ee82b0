import { useRef, useState, type ReactElement } from "react";
import { Keyboard, type ScrollView } from "react-native";

import { Button } from "../../Components/Buttons";
import { FieldError } from "../../Components/Field";
import { Card, HorizontalStack } from "../../Components/Layout";
import { NightChart } from "../../Components/NightChart";
import { Page, PageScroll } from "../../Components/Page";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { useLeaveGuard } from "../../Components/useLeaveGuard";
import { makesCustom, overridesInGroups, replacedText } from "../../Forms/SaveWarnings";
import { formFor, openingForms, readForm } from "../../Forms/ScheduleForm";
import { MAX_NIGHT_MIN } from "../../Lamps/Limits";
import { MODES, type Schedule } from "../../Lamps/Records";
import { neverLights, totalMinutesOf } from "../../Lamps/Schedule";
import { sameJson } from "../../Lamps/Values";
import { useEngine } from "../../Providers/EngineProvider";
import { duration, MODE_NAMES } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { AlsoApplyTo } from "./AlsoApplyTo";
import { askBeforeChoice } from "./askBeforeChoice";
import { EarlierSchedules } from "./EarlierSchedules";
import { ModeTabs } from "./ModeTabs";
import { ScheduleEditor } from "./ScheduleEditor";

const BECOMES_CUSTOM = "Saving makes this lamp Custom: it stops following its group's schedule.";

export function LampControl({ navigation, route }: PageProps<"LampControl">): ReactElement {
  const { target, back } = route.params;
  const { store, lampActions } = useEngine();
  const [opening] = useState(() => openingForms(store, target));
  const [mode, setMode] = useState(opening.mode);
  const [forms, setForms] = useState(opening.forms);
  const [alsoGroupIds, setAlsoGroupIds] = useState<string[]>([]);
  const [submitted, setSubmitted] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const edited = MODES.filter((each) => !sameJson(forms[each], opening.forms[each]));
  const reading = readForm(forms[mode], store.context);
  const { schedule } = reading;
  const becomesCustom = makesCustom(store.site, target, schedule);
  const isUnsaved = edited.length > 0 || alsoGroupIds.length > 0;
  const leave = useLeaveGuard(isUnsaved);

  const save = useAction(async () => {
    Keyboard.dismiss();
    setSubmitted(true);
    if (reading.problem) return;
    const other = edited.find((each) => each !== mode);
    const spare = other && readForm(forms[other], store.context);
    const isUntouched = !edited.includes(mode) && mode === opening.mode;
    const answer = await askBeforeChoice(store.site, {
      yes: "Save anyway",
      warnings: [
        neverLights(schedule) && "This schedule never lights the lamps.",
        other && spare?.problem && `Your changes on the ${MODE_NAMES[other]} tab will not be kept.`,
        becomesCustom && isUntouched && BECOMES_CUSTOM,
        replacedText(store.site, alsoGroupIds, schedule),
      ],
      overrides:
        target.kind === "group" ? overridesInGroups(store, [target.id, ...alsoGroupIds], schedule) : [],
    });
    if (!answer) return;
    await lampActions.saveSchedule(target, schedule, {
      ...answer,
      alsoGroupIds,
      spare: spare?.problem ? undefined : spare?.schedule,
    });
    leave(navigation.goBack);
  });

  const putInForm = (earlier: Schedule): void => {
    setMode(earlier.mode);
    setForms({ ...forms, [earlier.mode]: formFor(earlier) });
    scroll.current?.scrollTo({ y: 0, animated: false });
  };

  const group = store.site.groups.get(target.id);
  const problem = submitted ? reading.problem && `Not saved. ${reading.problem}` : reading.totalError;
  const total = `Total ${duration(totalMinutesOf(schedule))} of ${duration(MAX_NIGHT_MIN)}`;

  return (
    <Page
      target={target}
      back={back}
      title="Lamp Control"
      footer={
        <>
          {becomesCustom && (
            <ThemedText kind="detail" tone="custom" centred>
              {BECOMES_CUSTOM}
            </ThemedText>
          )}
          {!problem && reading.controllerNote !== undefined && (
            <FieldError tone="amber">{reading.controllerNote}</FieldError>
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
            <Button look="main" icon="check" label="Save" style={{ minWidth: 140 }} onPress={save} />
          </HorizontalStack>
        </>
      }
    >
      <PageScroll ref={scroll}>
        {group?.mode === null && (
          <Hint>{`${group.name} has no schedule yet. Its lamps, and each one that you add, get the one that you save here.`}</Hint>
        )}
        <ModeTabs mode={mode} onChange={setMode} />
        <Card>
          <NightChart schedule={schedule} />
        </Card>
        {target.kind === "group" && (
          <EarlierSchedules
            groupId={target.id}
            editedForms={edited.map((each) => forms[each])}
            onPick={putInForm}
            onUndone={() => leave(navigation.goBack)}
          />
        )}
        <ScheduleEditor
          form={forms[mode]}
          reading={reading}
          submitted={submitted}
          onChange={(form) => setForms({ ...forms, [mode]: form })}
        />
        {target.kind === "group" && (
          <AlsoApplyTo
            site={store.site}
            setting="schedule"
            ownGroupId={target.id}
            chosenIds={alsoGroupIds}
            onChange={setAlsoGroupIds}
          />
        )}
      </PageScroll>
    </Page>
  );
}
