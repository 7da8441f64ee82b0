import { MAX_FILE_MB } from "../Lamps/Limits";
import { Problem } from "../Lamps/Problem";

/** Over twice what a file at every limit has. Parsing millions of them would run the phone out of memory. */
const MAX_VALUES = 400_000;
const MAX_DEPTH = 64;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\,[]{}'].map(
  (sign) => sign.charCodeAt(0),
);

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * 1024 * 1024) {
    throw new Problem(`The file is larger than the limit of ${MAX_FILE_MB} MB.`);
  }
}

function checkComplexity(bytes: Uint8Array): void {
  let [values, depth, isInString] = [0, 0, false];
  for (let place = 0; place < bytes.length && values <= MAX_VALUES && depth <= MAX_DEPTH; place++) {
    const byte = bytes[place];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) place += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA) values++;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      values++;
      depth++;
    }
  }
  if (depth > MAX_DEPTH)
    throw new Problem(`The file is not an export: it is nested more than ${MAX_DEPTH} levels deep.`);
  if (values > MAX_VALUES)
    throw new Problem(`The file is not an export: it holds more than ${MAX_VALUES} values.`);
}

export function parseJsonFile(bytes: Uint8Array): unknown {
  checkFileSize(bytes.length);
  let text: string;
  try {
    // As a stream, so that a file cut inside a character counts as cut and not as another encoding.
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new Problem("The file is not UTF-8 text. Pick a file from Export config, and not a report.");
  }
  if (!text.trim()) throw new Problem("The file is empty.");
  checkComplexity(bytes);
  try {
    return JSON.parse(text);
  } catch {
    throw new Problem(
      "The file is not complete JSON: it was cut short or damaged, or is another kind of file.",
    );
  }
}
