import { useMemo, useState, type ReactElement } from "react";

import type { Found } from "../../Commands/LampResult";
import { isRunning, resultOf } from "../../Commands/Run";
import { Button, ButtonPair } from "../../Components/Buttons";
import { Field } from "../../Components/Field";
import { Card, HorizontalStack, VerticalStack } from "../../Components/Layout";
import { Page, PageScroll } from "../../Components/Page";
import { AddRow } from "../../Components/Rows";
import { RunCard } from "../../Components/Runs/RunCard";
import { StatusLabel } from "../../Components/StatusLabels";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import { useLeaveGuard } from "../../Components/useLeaveGuard";
import { lightingOf } from "../../Lamps/Choices";
import { groupNameProblem, lampNameProblem, lampNameWarning } from "../../Lamps/Names";
import { suggestName } from "../../Lamps/NameSuggestion";
import type { Device } from "../../Lamps/Records";
import { groupOf, membersOf } from "../../Lamps/Site";
import { controllerTarget, groupTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle } from "../../Providers/EngineState";
import { usePageRun } from "../../Providers/RunState";
import { GroupChoices } from "../Group/GroupChoices";
import type { PageProps } from "../Routes";
import { IdentifyStatus } from "./IdentifyStatus";

export function AddLamp({ navigation, route }: PageProps<"AddLamp">): ReactElement {
  const { hwId } = route.params;
  const { store, lampActions, siteActions } = useEngine();
  const obstacle = useObstacle();
  const [siteAtFirst] = useState(store.site);
  const [groupId, setGroupId] = useState(() => [...siteAtFirst.devices.values()].at(-1)?.groupId ?? null);
  const suggested = useMemo(() => suggestName(siteAtFirst, groupId), [siteAtFirst, groupId]);
  const [typedName, setName] = useState<string>();
  const name = typedName ?? suggested;
  const [newName, setNewName] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const nameError = name.trim() ? lampNameProblem(name) : undefined;
  const groupError = newName === undefined ? undefined : groupNameProblem(siteAtFirst, newName);
  const leave = useLeaveGuard(name !== suggested || Boolean(newName));

  const inspect = (): number => lampActions.inspect(hwId);
  const run = usePageRun(controllerTarget(hwId), ["inspect", "identify"], inspect);
  const progress = run?.lamps.get(hwId);
  // Kept here, since Identify starts a run that takes this one's place.
  const [inspected, setInspected] = useState<Found>();
  const found = resultOf(progress)?.found;
  if (!inspected && found?.hasAnswered) setInspected(found);
  const isStuck = !inspected && run && (!isRunning(run) || obstacle);
  const firmware = inspected ? inspected.defaults?.firmware || "Unknown" : isStuck ? "Not read" : "…";

  const goOnToNextPole = (device: Device): void => {
    const group = groupOf(store.site, device);
    const startsGroup = group && membersOf(store.site, group.id).length === 1;
    if (startsGroup && !lightingOf(store.site, group, "schedule").value)
      navigation.replace("LampControl", { target: groupTarget(group.id), back: "Scan" });
    else navigation.goBack();
  };
  const save = useAction(async (goOn: (device: Device) => void) => {
    setSubmitted(true);
    if (!inspected || nameError || groupError) return;
    const group = newName !== undefined ? { newName } : groupId === null ? null : { id: groupId };
    const device = await siteActions.bind({ ...inspected, hwId, name: name.trim() || suggested, group });
    leave(() => goOn(device));
  });

  return (
    <Page
      back="Scan"
      title="Add lamp"
      shownRunId={run?.id}
      footer={
        <ButtonPair
          first={{ label: "Save", disabled: !inspected, onPress: () => save(() => navigation.popToTop()) }}
          second={{
            look: "main",
            label: "Save and next",
            disabled: !inspected,
            onPress: () => save(goOnToNextPole),
          }}
        />
      }
    >
      <PageScroll>
        <Card>
          <HorizontalStack>
            <VerticalStack>
              <ThemedText kind="label">{hwId}</ThemedText>
              <Hint>{`Firmware ${firmware}`}</Hint>
            </VerticalStack>
            <Button
              isCompact
              label="Identify"
              onPress={inspected ? () => lampActions.identify(hwId) : inspect}
            />
          </HorizontalStack>
          {!isStuck && (
            <IdentifyStatus progress={progress}>
              <StatusLabel icon="lightbulb-outline" tone="faint" word="Identify lights it again" />
            </IdentifyStatus>
          )}
        </Card>
        {inspected && (
          <Hint>If the pole stays unlit, this is another pole, or this one and its lamp is dark.</Hint>
        )}
        {isStuck && <RunCard run={run} />}
        <Field
          label="Name"
          value={name}
          placeholder={suggested}
          error={nameError}
          warning={newName === undefined ? lampNameWarning(store.site, name, groupId) : undefined}
          onChangeText={setName}
        />
        <ThemedText kind="section">Group</ThemedText>
        {newName === undefined ? (
          <AddRow label="New group" onPress={() => setNewName("")} />
        ) : (
          <Field
            label="Group name"
            autoFocus
            value={newName}
            error={submitted ? groupError : undefined}
            onChangeText={setNewName}
          />
        )}
        <GroupChoices
          chosenId={newName === undefined ? groupId : undefined}
          onChoose={(id) => {
            setGroupId(id);
            setNewName(undefined);
          }}
        />
      </PageScroll>
    </Page>
  );
}
