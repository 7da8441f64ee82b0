import { useState, type ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Dialog } from "../../Components/Dialog";
import { ChoiceRow } from "../../Components/Rows";
import type { Conflict } from "../../Transfer/ImportFile";

interface ConflictDialogProps {
  conflicts: Conflict[];
  /** With the keys of the conflicts in which the file wins. */
  onDecided: (replace: ReadonlySet<string>) => void;
  onCancel: () => void;
}

function describe({ type, nameHere, nameInFile }: Conflict): string {
  const renamed = nameHere === nameInFile ? "" : ` The file calls it “${nameInFile}”.`;
  const clash =
    type === "group"
      ? `The group “${nameHere}” has other settings in the file.`
      : `“${nameHere}” is already bound.`;
  return `${clash}${renamed} Skip keeps this phone's record.`;
}

export function ConflictDialog({ conflicts, onDecided, onCancel }: ConflictDialogProps): ReactElement | null {
  const [answers, setAnswers] = useState<boolean[]>([]);
  const [forAll, setForAll] = useState(false);
  const conflict = conflicts[answers.length];
  if (!conflict) return null;
  const left = conflicts.length - answers.length;

  const answer = (replace: boolean): void => {
    const given = [...answers, ...Array<boolean>(forAll ? left : 1).fill(replace)];
    if (given.length < conflicts.length) setAnswers(given);
    else onDecided(new Set(conflicts.filter((_, index) => given[index]).map(({ key }) => key)));
  };

  return (
    <Dialog
      title={`Already here (${answers.length + 1} of ${conflicts.length})`}
      text={describe(conflict)}
      onClose={onCancel}
    >
      {left > 1 && (
        <ChoiceRow role="checkbox" label="Apply to all" chosen={forAll} onPress={() => setForAll(!forAll)} />
      )}
      <Button look="main" label="Skip" onPress={() => answer(false)} />
      <Button look="link" label="Replace" onPress={() => answer(true)} />
      <Button look="link" tone="faint" label="Cancel import" onPress={onCancel} />
    </Dialog>
  );
}
