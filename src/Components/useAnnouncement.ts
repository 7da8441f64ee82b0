import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

import { announce } from "../Platform/ScreenReader";

/** Has a screen reader say `text` once, when it appears or changes, unless its page lies under another. */
export function useAnnouncement(text: string | undefined): void {
  // Toasts are in no page.
  const page = useContext(NavigationContext);
  useEffect(() => {
    if (text !== undefined && (page?.isFocused() ?? true)) announce(text);
  }, [text, page]);
}
