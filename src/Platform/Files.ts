import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { NamedFile } from "../Transfer/ExportFile";
import { checkFileSize } from "../Transfer/ReadFile";

/** Resolves when the share sheet closes, whether or not the file went anywhere. */
export async function shareFile({ name, text }: NamedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** Undefined if the user picked nothing. Any type is offered, since messengers mislabel JSON. */
export async function pickFile(): Promise<Uint8Array | undefined> {
  const asset = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const copy = new File(asset.uri);
  try {
    checkFileSize(copy.size);
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
