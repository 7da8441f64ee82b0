import { useState, type ReactElement } from "react";

import { isRunning, resultOf } from "../../Commands/Run";
import { Button } from "../../Components/Buttons";
import { FactCard } from "../../Components/Cards";
import { Field, FieldError } from "../../Components/Field";
import { ThemedText } from "../../Components/ThemedText";
import { HorizontalStack } from "../../Components/Layout";
import { Page, PageScroll } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { AddRow } from "../../Components/Rows";
import { RunCard } from "../../Components/Runs/RunCard";
import { useAction } from "../../Components/useAction";
import { useLeaveGuard } from "../../Components/useLeaveGuard";
import {
  fallbackLampName,
  groupNameProblem,
  lampNameProblem,
  lampNameWarning,
  suggestBinding,
} from "../../Lamps/Names";
import { controllerTarget } from "../../Lamps/Target";
import { useEngine } from "../../Providers/EngineProvider";
import { useObstacle } from "../../Providers/EngineState";
import { usePageRun, useRuns } from "../../Providers/RunState";
import { GroupChoices } from "../Group/GroupChoices";
import type { PageProps } from "../Routes";
import { identifyProgressOf, IdentifyStatus } from "./IdentifyStatus";

export function AddLamp({ navigation, route }: PageProps<"AddLamp">): ReactElement {
  const { hwId } = route.params;
  const { store, lampActions, siteActions } = useEngine();
  const [suggested] = useState(() => suggestBinding(store.site));
  const [name, setName] = useState(suggested.name);
  const [groupId, setGroupId] = useState(suggested.groupId);
  const [newName, setNewName] = useState<string>();
  const [errors, setErrors] = useState<{ name?: string; group?: string; save?: string }>({});
  const inspection = usePageRun(controllerTarget(hwId), ["inspect"], () => lampActions.inspect(hwId));
  const defaults = resultOf(inspection?.lamps.get(hwId))?.found?.defaults;
  const identifying = identifyProgressOf(useRuns(), hwId);
  const obstacle = useObstacle();
  const leave = useLeaveGuard(name !== suggested.name || Boolean(newName));

  const save = useAction(
    async () => {
      const problems = {
        name: name.trim() ? lampNameProblem(name) : undefined,
        group: newName === undefined ? undefined : groupNameProblem(store.site, newName),
      };
      setErrors(problems);
      if (!defaults || problems.name || problems.group) return;
      const group = newName !== undefined ? { newName } : groupId === null ? null : { id: groupId };
      await siteActions.bind({ hwId, name, defaults, group });
      leave(() => navigation.popToTop());
    },
    (message) => setErrors({ save: message }),
  );

  const stuck = !defaults && inspection && (!isRunning(inspection) || obstacle);
  return (
    <Page
      header={<PageHeader back="Scan" title="Add lamp" />}
      shownRunId={inspection?.id}
      footer={
        <>
          {identifying && <IdentifyStatus progress={identifying} />}
          {errors.save !== undefined && <FieldError>{errors.save}</FieldError>}
          <HorizontalStack wrap spread>
            <Button icon="lightbulb-on-outline" label="Identify" onPress={() => lampActions.identify(hwId)} />
            <Button look="main" icon="check" label="Save" disabled={!defaults} onPress={save} />
          </HorizontalStack>
        </>
      }
    >
      <PageScroll>
        <FactCard
          facts={[
            ["Controller", hwId],
            ["Firmware", defaults ? defaults.firmware || "Unknown" : stuck ? "Not read" : "Connecting…"],
          ]}
        />
        {stuck && <RunCard run={inspection} />}
        <Field
          label="Name"
          value={name}
          placeholder={fallbackLampName(hwId)}
          error={errors.name}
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
            error={errors.group}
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
