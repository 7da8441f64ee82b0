import type { ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Notice } from "../../Components/Cards";
import { ThemedText } from "../../Components/ThemedText";
import { PageScroll } from "../../Components/Page";
import { useAction } from "../../Components/useAction";

export interface StartupFailure {
  cause: string;
  tryAgain: () => Promise<void>;
  saveCopy: () => Promise<void>;
}

/** Stands in for the whole app, so that nothing can be written over data that could not be read. */
export function UnreadableData({ cause, tryAgain, saveCopy }: StartupFailure): ReactElement {
  return (
    <PageScroll>
      <ThemedText kind="title">Lamps</ThemedText>
      <Notice tone="bad" title="Your stored lamps could not be read" text={cause} />
      <ThemedText>
        The data is kept as it is. If trying again does not help, save a copy of it, then reinstall the app
        and import your last exported file.
      </ThemedText>
      <Button look="main" label="Try again" onPress={useAction(() => tryAgain())} />
      <Button label="Save a copy of the data" onPress={useAction(() => saveCopy())} />
    </PageScroll>
  );
}
