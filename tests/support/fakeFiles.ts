// Stand-ins for expo-file-system, expo-sharing and expo-document-picker, written from their types.

export const phoneFiles = {
  disk: new Map<string, Uint8Array>(),
  /** When each file or folder was last written. */
  modifiedAt: new Map<string, number>(),
  /** The text of each shared file. */
  shared: [] as string[],
  lastShare: undefined as { uri: string; bytes: Uint8Array; mimeType?: string; UTI?: string } | undefined,
  /** What the user picks next. It came through a messenger, so a filter on JSON would grey it out. */
  toPick: undefined as Uint8Array | undefined,
  reads: 0,
};

const CACHE = "file:///cache";

/** Also stands for a folder that `list` gives. */
class File {
  readonly uri: string;

  constructor(...parts: unknown[]) {
    this.uri = parts.join("/");
  }

  get name() {
    return this.uri.split("/").at(-1)!;
  }

  get size() {
    return phoneFiles.disk.get(this.uri)?.length ?? 0;
  }

  info() {
    return { modificationTime: phoneFiles.modifiedAt.get(this.uri) };
  }

  create({ overwrite = false, intermediates = false } = {}) {
    const folder = this.uri.slice(0, this.uri.lastIndexOf("/"));
    if (folder !== CACHE && !intermediates) throw new Error("No such folder");
    for (const uri of [folder, this.uri]) phoneFiles.modifiedAt.set(uri, Date.now());
    if (phoneFiles.disk.has(this.uri) && !overwrite) throw new Error("The file exists");
    phoneFiles.disk.set(this.uri, new Uint8Array());
  }

  write(content: string | Uint8Array) {
    phoneFiles.disk.set(this.uri, Buffer.from(content));
  }

  async bytes() {
    phoneFiles.reads++;
    return phoneFiles.disk.get(this.uri);
  }

  delete() {
    const held = [...phoneFiles.disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    if (held.length === 0) throw new Error("No such file");
    for (const uri of held) phoneFiles.disk.delete(uri);
  }
}

const cache = {
  toString: () => CACHE,
  list: () =>
    [...new Set([...phoneFiles.disk.keys()].map((uri) => uri.slice(CACHE.length).split("/")[1]))].map(
      (name) => new File(CACHE, name),
    ),
};

export const fileSystem = { File, Paths: { cache } };

export const sharing = {
  async shareAsync(uri: string, options?: { mimeType?: string; UTI?: string }) {
    const bytes = phoneFiles.disk.get(uri)!;
    phoneFiles.shared.push(Buffer.from(bytes).toString());
    phoneFiles.lastShare = { uri, bytes, ...options };
  },
};

export const picker = {
  async getDocumentAsync({ type }: { type: string }) {
    if (!phoneFiles.toPick || !["*/*", "application/octet-stream"].includes(type))
      return { canceled: true, assets: null };
    const uri = "file:///cache/picked";
    phoneFiles.disk.set(uri, phoneFiles.toPick);
    return { canceled: false, assets: [{ uri, name: "picked", mimeType: "application/octet-stream" }] };
  },
};
