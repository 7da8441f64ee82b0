import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { Button } from "./Buttons";
import { Dialog } from "./Dialog";
import { Field } from "./Field";
import { useAction } from "./useAction";

interface NameDialogProps {
  title: string;
  name?: string;
  warningFor?: (typed: string) => string | undefined;
  /** A rejection is shown at the field, and the dialog stays. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({ title, name = "", warningFor, onSave, onClose }: NameDialogProps): ReactElement {
  const [typed, setTyped] = useState(name);
  const [error, setError] = useState<string>();
  const field = useRef<TextInput>(null);
  const save = useAction(() => onSave(typed).then(onClose), setError);
  return (
    <Dialog title={title} onClose={onClose} onShow={() => field.current?.focus()}>
      <Field
        label="Name"
        ref={field}
        value={typed}
        error={error}
        warning={warningFor?.(typed)}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <Button look="main" label="Save" onPress={save} />
      <Button look="link" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
