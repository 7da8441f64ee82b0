import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from "react";

import { Button } from "./Buttons";
import { Dialog } from "./Dialog";

interface Question {
  title: string;
  text: string;
  /** The label of the choice that goes ahead. */
  yes: string;
  no?: string;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error("useConfirm needs a ConfirmHost above it");
  return confirm;
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<Question & { resolve: (answer: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (yes: boolean): void => {
    setOpen(undefined);
    open?.resolve(yes);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog title={open.title} text={open.text} onClose={() => answer(false)}>
          <Button look="main" label={open.no ?? "Cancel"} onPress={() => answer(false)} />
          <Button look="link" label={open.yes} onPress={() => answer(true)} />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
