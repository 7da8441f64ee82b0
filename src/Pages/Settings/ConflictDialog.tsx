import { useState, type ReactElement } from "react";

import { Button, ButtonPair } from "../../Components/Buttons";
import { Dialog } from "../../Components/Dialog";
import { CheckRow } from "../../Components/Rows";
import type { ImportAnswers } from "../../Transfer/ImportFile";
import { hasRemovals, type ImportPlan, type Match } from "../../Transfer/ImportPlan";
import type { ConflictAnswer } from "../../Transfer/MergeChoices";
import { countRecords, describeConflict, describeRemovals } from "../../Wording/ImportText";
import { DifferenceCard } from "./DifferenceCard";

interface ConflictDialogProps {
  plan: ImportPlan;
  onDecided: (answers: ImportAnswers) => void;
  onCancel: () => void;
}

/** An import's questions: one for each conflict, and then one for all removals. */
export function ConflictDialog({ plan, onDecided, onCancel }: ConflictDialogProps): ReactElement {
  const [conflicts, setConflicts] = useState<ImportAnswers["conflicts"]>(new Map());
  const [forAll, setForAll] = useState(false);
  const [takesNewer, setTakesNewer] = useState(false);
  const open = plan.conflicts.filter(({ key }) => !conflicts.has(key));
  const [conflict] = open;
  const cancel = <Button look="link" tone="faint" label="Cancel import" onPress={onCancel} />;

  if (!conflict) {
    const { removedInFile, removedOnPhone } = plan;
    return (
      <Dialog
        title="Removed on one phone"
        text={describeRemovals(removedInFile, removedOnPhone)}
        onClose={onCancel}
      >
        <Button look="main" label="Leave as it is here" onPress={() => onDecided({ conflicts })} />
        {removedInFile.length > 0 && (
          <Button
            look="link"
            label={`Remove ${countRecords(removedInFile)}`}
            onPress={() => onDecided({ conflicts, removes: true })}
          />
        )}
        {removedOnPhone.length > 0 && (
          <Button
            look="link"
            label={`Bring back ${countRecords(removedOnPhone)}`}
            onPress={() => onDecided({ conflicts, restores: true })}
          />
        )}
        {cancel}
      </Dialog>
    );
  }

  const answer = (given: ConflictAnswer, answered: Match[] = forAll ? open : [conflict]): void => {
    const all = new Map([...conflicts, ...answered.map(({ key }) => [key, given] as const)]);
    if (all.size < plan.conflicts.length || hasRemovals(plan)) setConflicts(all);
    else onDecided({ conflicts: all });
  };
  const takeNewer = (): void => {
    setTakesNewer(true);
    setForAll(false);
    answer(
      "newer",
      open.filter(({ differences }) => differences.every(({ newer }) => newer)),
    );
  };
  const offersNewer = !takesNewer && open.some(({ differences }) => differences.some(({ newer }) => newer));

  return (
    <Dialog
      title={`${conflict.onPhone.name} (${conflicts.size + 1} of ${plan.conflicts.length})`}
      text={describeConflict(conflict.onPhone)}
      onClose={onCancel}
    >
      {conflict.differences
        .filter(({ newer }) => !(takesNewer && newer))
        .map((difference) => (
          <DifferenceCard key={difference.field} plan={plan} conflict={conflict} difference={difference} />
        ))}
      {offersNewer && <Button look="main" label="Take the newer of all" onPress={takeNewer} />}
      {open.length > 1 && (
        <CheckRow label="Apply to all" chosen={forAll} onPress={() => setForAll(!forAll)} />
      )}
      <ButtonPair
        first={{
          look: offersNewer ? "plain" : "main",
          label: "Skip",
          onPress: () => answer(takesNewer ? "newer" : "skip"),
        }}
        second={{
          look: "link",
          label: "Replace",
          onPress: () => answer(takesNewer ? "newerElseReplace" : "replace"),
        }}
      />
      {cancel}
    </Dialog>
  );
}
