import { getDocumentAsync } from "expo-document-picker";

import { FILE_TYPES, type BinaryFile, type NamedFile } from "../Transfer/NamedFile";
import { checkFileSize } from "../Transfer/ParseJson";

export async function shareFile(shared: NamedFile | BinaryFile): Promise<void> {
  const content = "text" in shared ? shared.text : new Uint8Array(shared.bytes);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[shared.type].mimeType }));
  link.download = shared.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickFile(): Promise<Uint8Array | undefined> {
  const file = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  checkFileSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
