/** An error whose message is written for the user: it names the cause, and nothing was changed. */
export class Problem extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
