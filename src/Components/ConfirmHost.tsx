import { useEffect, type ReactElement } from "react";
import { createStore, useStore } from "zustand";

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

type Answer = "yes" | "careful" | "no";

interface OpenQuestion extends Question {
  onAnswer: (answer: Answer) => void;
}

const openQuestion = createStore<OpenQuestion | undefined>(() => undefined);

export async function ask(question: Question): Promise<Answer> {
  const answer = await new Promise<Answer>((onAnswer) =>
    openQuestion.setState({ ...question, onAnswer }, true),
  );
  openQuestion.setState(undefined, true);
  return answer;
}

export async function askYesOrNo(question: Omit<Question, "careful">): Promise<boolean> {
  return (await ask(question)) === "yes";
}

/** The filled answer loses nothing. */
export function ConfirmHost(): ReactElement | null {
  const open = useStore(openQuestion);
  useEffect(() => () => openQuestion.setState(undefined, true), []);
  if (!open) return null;

  const { title, text, yes, careful, no = "Cancel", onAnswer } = open;
  return (
    <Dialog title={title} text={text} onClose={() => onAnswer("no")}>
      <Button look="main" label={careful ?? no} onPress={() => onAnswer(careful ? "careful" : "no")} />
      <Button look={careful ? "plain" : "link"} label={yes} onPress={() => onAnswer("yes")} />
      {careful !== undefined && <Button look="link" label={no} onPress={() => onAnswer("no")} />}
    </Dialog>
  );
}
