import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { askYesOrNo } from "./ConfirmHost";

/** Asks before a page with unsaved changes is left. Returns a function that leaves without asking. */
export function useLeaveGuard(unsaved: boolean): (leave: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: "Discard changes?",
      text: "What you typed here is not saved.",
      yes: "Discard",
      no: "Keep editing",
    };
    if (saved.current || (await askYesOrNo(question))) navigation.dispatch(data.action);
  });
  return useCallback((leave) => {
    if (saved.current) return;
    saved.current = true;
    leave();
  }, []);
}
