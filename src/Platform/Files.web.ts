import { getDocumentAsync } from "expo-document-picker";

import { FILE_TYPES, type NamedFile } from "../Transfer/NamedFile";
import { checkFileSize } from "../Transfer/ParseJson";

export async function shareFile({ name, text, type }: NamedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[type].mimeType }));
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
