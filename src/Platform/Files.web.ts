import { getDocumentAsync } from "expo-document-picker";

import type { NamedFile } from "../Transfer/ExportFile";
import { checkFileSize } from "../Transfer/ReadFile";

export async function shareFile({ name, text }: NamedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickFile(): Promise<Uint8Array | undefined> {
  const file = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  checkFileSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
