import type { ReactElement } from "react";
import Markdown from "react-native-markdown-display";

import privacyPolicy from "../../../docs/privacy-policy.md";
import userAgreement from "../../../docs/user-agreement.md";
import userGuide from "../../../docs/user-guide.md";
import { Page, PageScroll } from "../../Components/Page";
import { FONT, TYPE, usePalette } from "../../Providers/Theme";
import type { DocumentName, PageProps } from "../Routes";

const TEXTS: Record<DocumentName, string> = {
  "User guide": userGuide,
  "User agreement": userAgreement,
  "Privacy policy": privacyPolicy,
};

export function Document({ route }: PageProps<"Document">): ReactElement {
  const { name } = route.params;
  const style = {
    body: { ...TYPE.body, color: usePalette().text, lineHeight: 24 },
    heading2: { ...TYPE.section, marginTop: 18 },
    strong: { fontFamily: FONT.bold, fontWeight: "normal" },
    list_item: { marginVertical: 3 },
  } as const;
  // The header shows the title, which is the text's first line.
  const text = TEXTS[name].replace(/^# .*/, "");
  return (
    <Page back="Settings" title={name}>
      <PageScroll>
        <Markdown style={style}>{text}</Markdown>
      </PageScroll>
    </Page>
  );
}
