import { useRef } from "react";

import { messageOf } from "../Lamps/Problem";
import { showToast } from "./Toasts";

function showFailure(text: string): void {
  showToast({ tone: "bad", title: "That did not work", text });
}

/** Makes a press handler of an action: it runs once at a time, and its failure is always shown. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  onError: (message: string) => void = showFailure,
): (...args: Args) => void {
  const busy = useRef(false);
  return async (...args) => {
    if (busy.current) return;
    busy.current = true;
    try {
      await action(...args);
    } catch (error) {
      onError(messageOf(error));
    } finally {
      busy.current = false;
    }
  };
}
