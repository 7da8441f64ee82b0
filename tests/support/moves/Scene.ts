import type { GroupTarget, LampTarget } from "../../../src/Lamps/Target";
import type { TradedFile } from "../judge/FileTrade";
import type { LampLedger } from "../judge/LampLedger";
import type { PhoneLedger } from "../judge/PhoneLedger";
import type { StreetJudge } from "../judge/StreetJudge";
import type { World } from "../World";

/** What one move acts on. */
export interface Scene {
  judge: StreetJudge;
  phone: PhoneLedger;
  world: World;
  lamp: LampLedger;
  /** The lamp, if this phone has bound it. */
  pole: LampTarget | undefined;
  group: GroupTarget | undefined;
  /** One or the other. */
  target: GroupTarget | LampTarget | undefined;
  /** Each call makes another of the move's own choices. */
  pick: <const T>(choices: readonly T[]) => T;
  /** Every export so far, from any phone. */
  files: TradedFile[];
}

export type Moves = Record<string, (scene: Scene) => unknown>;
