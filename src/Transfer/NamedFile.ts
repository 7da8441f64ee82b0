import { format } from "date-fns/format";

export const FILE_TYPES = {
  json: { mimeType: "application/json", UTI: "public.json" },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  },
};

export interface NamedFile {
  name: string;
  text: string;
  type: keyof typeof FILE_TYPES;
}

export interface BinaryFile extends Omit<NamedFile, "text"> {
  bytes: Uint8Array;
}

/** Every file that the app makes starts with it. */
export const FILE_NAME_PREFIX = "street-lamps-";

export function datedFileName(stem: string, now: number, type: NamedFile["type"]): string {
  return `${FILE_NAME_PREFIX}${stem}${format(now, "yyyy-MM-dd-HHmm")}.${type}`;
}
