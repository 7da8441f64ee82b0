import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { DAY } from "../Time/Clock";
import { FILE_NAME_PREFIX, FILE_TYPES, type BinaryFile, type NamedFile } from "../Transfer/NamedFile";
import { checkFileSize } from "../Transfer/ParseJson";

/** Android shares a link to the file, which a messenger with no signal may not read for hours. */
const KEPT_MS = DAY;

function deleteOldShares(): void {
  const shares = Paths.cache.list().filter(({ name }) => name.startsWith(FILE_NAME_PREFIX));
  for (const share of shares) if (Date.now() - (share.info().modificationTime ?? 0) > KEPT_MS) share.delete();
}

/** Resolves when the share sheet closes, whether or not the file went anywhere. */
export async function shareFile(shared: NamedFile | BinaryFile): Promise<void> {
  deleteOldShares();
  // A folder of its own, since two files of one minute can have one name.
  const file = new File(Paths.cache, `${FILE_NAME_PREFIX}${randomUUID()}`, shared.name);
  file.create({ intermediates: true });
  file.write("text" in shared ? shared.text : shared.bytes);
  await shareAsync(file.uri, FILE_TYPES[shared.type]);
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
