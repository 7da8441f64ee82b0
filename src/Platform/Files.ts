import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { FILE_NAME_PREFIX } from "../Transfer/ExportFile";
import { FILE_TYPES, type NamedFile } from "../Transfer/FileFormat";
import { checkFileSize } from "../Transfer/ParseJson";

/** Resolves when the share sheet closes, whether or not the file went anywhere. */
export async function shareFile({ name, text, type }: NamedFile): Promise<void> {
  // The latest file stays, since the app that it was shared with may not have read it yet.
  for (const earlier of Paths.cache.list()) if (earlier.name.startsWith(FILE_NAME_PREFIX)) earlier.delete();
  const file = new File(Paths.cache, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, FILE_TYPES[type]);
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
