import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from "react";

import { Button } from "./Buttons";
import { Dialog } from "./Dialog";

export interface Question {
  title: string;
  text: string;
  /** The label of the choice that goes ahead. */
  yes: string;
  /** The label of a more careful way to go ahead. */
  careful?: string;
  no?: string;
}

export type Answer = "yes" | "careful" | "no";
export type Ask = (question: Question) => Promise<Answer>;

interface OpenQuestion extends Question {
  onAnswer: (answer: Answer) => void;
}

const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  const ask = useContext(AskContext);
  if (!ask) throw new Error("useAsk needs a ConfirmHost above it");
  return ask;
}

export function useConfirm(): (question: Omit<Question, "careful">) => Promise<boolean> {
  const ask = useAsk();
  return async (question) => (await ask(question)) === "yes";
}

/** For whatever shows questions: the one that is open, and the way to ask one. */
export function useOpenQuestion(): [OpenQuestion | undefined, Ask] {
  const [open, setOpen] = useState<OpenQuestion>();
  const ask = useCallback<Ask>(async (question) => {
    const answer = await new Promise<Answer>((onAnswer) => setOpen({ ...question, onAnswer }));
    setOpen(undefined);
    return answer;
  }, []);
  return [open, ask];
}

/** The filled one loses nothing. */
export function Answers({ yes, careful, no = "Cancel", onAnswer }: OpenQuestion): ReactElement {
  return (
    <>
      <Button look="main" label={careful ?? no} onPress={() => onAnswer(careful ? "careful" : "no")} />
      <Button look={careful ? "plain" : "link"} label={yes} onPress={() => onAnswer("yes")} />
      {careful !== undefined && <Button look="link" label={no} onPress={() => onAnswer("no")} />}
    </>
  );
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const [open, ask] = useOpenQuestion();
  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Dialog title={open.title} text={open.text} onClose={() => open.onAnswer("no")}>
          <Answers {...open} />
        </Dialog>
      )}
    </AskContext>
  );
}
