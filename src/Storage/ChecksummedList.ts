import { str as crc32 } from "crc-32";

/**
 * iOS keeps values of up to 1,024 characters in one file, which it rewrites whole at every change, and a
 * kill can lose a value that shrinks to that size. So every list is padded past it.
 */
const SHORTEST_TEXT = 1025;

const LINE = /^\[(-?\d+),(.*)\],?$/s;

function lineOf(json: string): string {
  return `[${crc32(json)},${json}]`;
}

/** A JSON array with one checksummed item a line, after their count, so that damage costs only its lines. */
export function encodeList(items: readonly unknown[]): string {
  const lines = items.map((item) => `,\n${lineOf(JSON.stringify(item))}`).join("");
  return `[\n${lineOf(String(items.length).padStart(SHORTEST_TEXT - lines.length))}${lines}\n]`;
}

export function nameOfList(text: string): string {
  return String(crc32(text) >>> 0);
}

/** One list, or as many as it takes to keep each at about `longest`. Each then ends with the name of the next. */
export function encodeLinkedLists(items: readonly unknown[], longest: number): [string, ...string[]] {
  const text = encodeList(items);
  if (text.length <= longest) return [text];
  // Not counting the opening bracket, the count and the line that is cut.
  const fitting = Math.max(1, text.slice(0, longest).split("\n").length - 3);
  const rest = encodeLinkedLists(items.slice(fitting), longest);
  return [encodeList([...items.slice(0, fitting), nameOfList(rest[0])]), ...rest];
}

/** The intact items, and whether they are all that there were. */
export function decodeList(text: string | null | undefined): { items: unknown[]; isWhole: boolean } {
  const items: unknown[] = [];
  let count: number | undefined;
  for (const line of text?.split("\n") ?? []) {
    const [, checksum, json] = LINE.exec(line) ?? [];
    if (json === undefined || crc32(json) !== Number(checksum)) continue;
    const item: unknown = JSON.parse(json);
    if (typeof item === "number") count = item;
    else items.push(item);
  }
  return { items, isWhole: items.length === count };
}
