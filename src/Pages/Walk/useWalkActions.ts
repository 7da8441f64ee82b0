import { askYesOrNo } from "../../Components/ConfirmHost";
import { showToast, hideToast } from "../../Components/Toasts";
import { useAction } from "../../Components/useAction";
import { sortByName } from "../../Lamps/Names";
import { lampTarget, type GroupOrSite, type Target } from "../../Lamps/Target";
import { shareFile } from "../../Platform/Files";
import { useEngine } from "../../Providers/EngineProvider";
import { someNames } from "../../Wording/Phrases";

interface WalkHandlers {
  updateAsIWalk: (targets: Target[]) => void;
  checkAsIWalk: (target: GroupOrSite) => void;
  updateThisLamp: (deviceId: string) => void;
  checkThisPole: (deviceId: string) => void;
  shareReport: (target: GroupOrSite) => void;
}

/** An update or a check asks first if it would have to overwrite lamps that cannot say what they hold. */
export function useWalkActions(): WalkHandlers {
  const { walkActions, lampActions, fileActions } = useEngine();
  const goAhead = useAction(async (targets: Target[], purpose: "update" | "check", start: () => unknown) => {
    const lamps = walkActions.lampsThatCannotBeRead(targets, purpose);
    if (lamps.length > 0) {
      const text = `${someNames(sortByName(lamps))} cannot report ${lamps.length === 1 ? "its" : "their"} settings, so the app can only send them again. Changes made elsewhere will be replaced.`;
      if (!(await askYesOrNo({ title: "Send the settings again?", text, yes: "Send again" }))) return;
      await walkActions.allowSendingAgain(lamps);
    }
    await start();
  });
  return {
    updateAsIWalk: (targets) => goAhead(targets, "update", () => walkActions.updateAsIWalk(targets)),
    checkAsIWalk: (target) => goAhead([target], "check", () => walkActions.checkAsIWalk(target)),
    updateThisLamp: (id) => goAhead([lampTarget(id)], "update", () => lampActions.update(id)),
    checkThisPole: (id) => goAhead([lampTarget(id)], "check", () => lampActions.check(id)),
    shareReport: useAction(async (target: GroupOrSite) => {
      // A phone compresses the workbook in JavaScript, which holds the screen still for seconds.
      showToast({ icon: "file-table-outline", tone: "accent", title: "Making the report…" });
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await shareFile(await fileActions.reportFile(target).finally(hideToast));
    }),
  };
}
