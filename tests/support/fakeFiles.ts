// Stand-ins for expo-file-system, expo-sharing and expo-document-picker, written from their types.

export const phoneFiles = {
  disk: new Map<string, Uint8Array>(),
  shared: [] as string[],
  /** What the user picks next. It came through a messenger, so a filter on JSON would grey it out. */
  toPick: undefined as Uint8Array | undefined,
  reads: 0,
};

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

  create({ overwrite = false } = {}) {
    if (phoneFiles.disk.has(this.uri) && !overwrite) throw new Error("The file exists");
    phoneFiles.disk.set(this.uri, new Uint8Array());
  }

  write(text: string) {
    phoneFiles.disk.set(this.uri, Buffer.from(text));
  }

  async bytes() {
    phoneFiles.reads++;
    return phoneFiles.disk.get(this.uri);
  }

  delete() {
    if (!phoneFiles.disk.delete(this.uri)) throw new Error("No such file");
  }
}

const cache = {
  toString: () => "file:///cache",
  list: () => [...phoneFiles.disk.keys()].map((uri) => new File(uri)),
};

export const fileSystem = { File, Paths: { cache } };

export const sharing = {
  shareAsync: async (uri: string) =>
    void phoneFiles.shared.push(Buffer.from(phoneFiles.disk.get(uri)!).toString()),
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
