import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Notice } from "../../Components/Cards";
import { PageScroll } from "../../Components/Page";
import { ThemedText } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";

export interface StartupFailure {
  cause: string;
  tryAgain: () => Promise<void>;
  saveCopy: () => Promise<void>;
}

export function SaveCopy({ look, saveCopy }: { look?: "link"; saveCopy: () => Promise<void> }): ReactElement {
  return (
    <>
      <Button look={look} label="Save a copy of the data" onPress={useAction(() => saveCopy())} />
      <ThemedText kind="detail">
        The copy is for a developer to recover data from. It is not an export, and Import does not take it.
      </ThemedText>
    </>
  );
}

/** For data from a newer app, or storage that gives an error. It stands in for the whole app, so nothing is written. */
export function UnreadableData({ cause, tryAgain, saveCopy }: StartupFailure): ReactElement {
  return (
    <PageScroll>
      <ThemedText kind="title">Lamps</ThemedText>
      <Notice tone="bad" title="Your stored lamps could not be opened" text={cause} />
      <ThemedText>The data is kept as it is.</ThemedText>
      <Button look="main" label="Try again" onPress={useAction(() => tryAgain())} />
      <SaveCopy saveCopy={saveCopy} />
    </PageScroll>
  );
}
