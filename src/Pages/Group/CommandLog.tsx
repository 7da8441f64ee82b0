import type { ReactElement } from "react";

import { Hint } from "../../Components/Cards";
import { LogCard } from "../../Components/LogCard";
import { Page, PageList } from "../../Components/Page";
import { PageHeader } from "../../Components/PageHeader";
import { logOfGroup } from "../../Lamps/Site";
import { useSite } from "../../Providers/EngineState";
import type { PageProps } from "../Routes";

export function CommandLog({ route }: PageProps<"CommandLog">): ReactElement {
  const { groupId } = route.params;
  const site = useSite();
  const entries = logOfGroup(site, groupId);
  return (
    <Page header={<PageHeader back={site.groups.get(groupId)?.name ?? ""} title="Command log" />}>
      <PageList
        data={entries}
        renderItem={({ item }) => <LogCard entry={item} lampName={site.devices.get(item.deviceId)?.name} />}
      >
        {entries.length === 0 && <Hint centred>Nothing has been sent to these lamps yet.</Hint>}
      </PageList>
    </Page>
  );
}
