import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import { Button } from "../../Components/Buttons";
import { Page, PageList } from "../../Components/Page";
import { CheckRow } from "../../Components/Rows";
import { ThemedText, Hint } from "../../Components/ThemedText";
import { useAction } from "../../Components/useAction";
import type { Device } from "../../Lamps/Records";
import { groupOf } from "../../Lamps/Site";
import { useEngine } from "../../Providers/EngineProvider";
import { useLampLabel, useSite } from "../../Providers/EngineState";
import { useActiveWalk } from "../../Providers/RunState";
import { counted, nameOfTarget } from "../../Wording/Phrases";
import type { PageProps } from "../Routes";
import { useRound } from "./useRound";

/** What Finish asks. It is a page and not a dialog, since there may be a thousand lamps to choose from. */
export function FinishRound({ navigation, route }: PageProps<"FinishRound">): ReactElement {
  const { target } = route.params;
  const { walkActions } = useEngine();
  const site = useSite();
  const labelOf = useLampLabel();
  const [question] = useState(() => walkActions.finishQuestion(target));
  const [tickedIds, setTickedIds] = useState(() => new Set(question.likelyWalkedPastIds));
  // Sorted once, so that a tick moves no row.
  const [lamps] = useState(() =>
    [...question.unchecked].sort((a, b) => Number(tickedIds.has(b.id)) - Number(tickedIds.has(a.id))),
  );
  const finish = useAction(() => walkActions.finishRound(question, [...tickedIds]));

  // The page before shows how the walk ended, so that needs no toast.
  const walk = useActiveWalk(target, "check");
  // By this page's Finish, or because the walk has reached the last lamp meanwhile.
  const round = useRound(target);
  const hasEnded = useIsFocused() && !round;
  useEffect(() => {
    if (hasEnded) navigation.goBack();
  }, [hasEnded, navigation]);

  // The walk goes on meanwhile. A lamp that it checks keeps its row, so that no other moves.
  const uncheckedIds = new Set(round?.unchecked.map(({ id }) => id));
  const open = lamps.filter(({ id }) => uncheckedIds.has(id));
  const toBeListed = open.filter(({ id }) => tickedIds.has(id)).length;

  const toggle = (id: string): void => {
    const ids = new Set(tickedIds);
    if (!ids.delete(id)) ids.add(id);
    setTickedIds(ids);
  };
  const renderLamp = ({ item: device }: { item: Device }): ReactElement => {
    const isChecked = !uncheckedIds.has(device.id);
    return (
      <CheckRow
        label={labelOf(device) + (isChecked ? ": checked now" : "")}
        detail={target.kind === "site" ? groupOf(site, device)?.name : undefined}
        chosen={tickedIds.has(device.id) && !isChecked}
        disabled={isChecked}
        onPress={() => toggle(device.id)}
      />
    );
  };

  return (
    <Page
      back={target.kind === "site" ? "Home" : nameOfTarget(site, target)}
      title="Unchecked"
      shownRunId={walk?.id}
      footer={
        <>
          <Hint centred>
            {`${toBeListed > 0 ? counted(toBeListed, "pole") : "No pole"} will be listed as Not answering.`}
          </Hint>
          <Button look="main" icon="flag-checkered" label="Finish" onPress={finish} />
        </>
      }
    >
      <PageList data={lamps} renderItem={renderLamp}>
        <ThemedText kind="section">Which did you walk past?</ThemedText>
        <Hint>{`${counted(open.length, "lamp")} gave no check. Those that you do not tick stay as they were.`}</Hint>
      </PageList>
    </Page>
  );
}
