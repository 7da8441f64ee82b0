import type { LampDefaults, Measurements, SettingsReport, TestSample } from "../Lamps/LampReports";
import type { Command, PhotoSchedule, PowerMode, Schedule, TimeSchedule } from "../Lamps/Records";
import type { HwIdFormat } from "../Transfer/FileFormat";

/** What each read gives. A time is a local one counted as if it were UTC, and `null` for an unset clock. */
export interface Replies {
  readClock: { localTime: number | null };
  readData: Measurements;
  readDefaults: LampDefaults;
  readTest: TestSample;
  readSettings: SettingsReport;
}
export type ReadCommand = keyof Replies & Command;

export type Request =
  | { command: "timeSchedule"; schedule: TimeSchedule }
  | { command: "photoSchedule"; schedule: PhotoSchedule }
  | { command: "powerMode"; powerMode: PowerMode }
  | { command: "startTest"; seconds: number }
  | { command: "meshAdd"; groupId: string; address: number }
  | { command: "setClock" | "meshLeave" | ReadCommand };

/** What a controller broadcasts. UUIDs are whole and in lower case. */
export interface AdvertisedData {
  manufacturerData: Uint8Array;
  name: string | null;
  /** By service UUID. */
  serviceData?: Record<string, Uint8Array>;
  serviceUuids?: string[];
  /** The advertisement and its scan response. Only Android gives them. */
  rawBytes?: Uint8Array;
  /** The MAC on Android. On iOS, a UUID that differs from phone to phone. */
  systemId?: string;
}

export type FrameAnswer = { isRefusal: false } | { isRefusal: true; text: string };

/** Sends one frame, with the usual wait and retries, and gives its acknowledgement. A refusal or silence throws. */
export type Exchange = (frameOf: (sequence: number) => string) => Promise<string>;

/** The members of a protocol that may depend on a link's login. */
export type LinkProtocol = Pick<LampProtocol, "framesOf" | "answerTo" | "decodeReply">;

/** All that is particular to one kind of controller. Frames are hex strings. */
export interface LampProtocol {
  serviceUuid: string;
  requestUuid: string;
  replyUuid: string;
  writesWithResponse: boolean;

  hwIdFormat: HwIdFormat;
  /** `undefined` for anything but a controller. A file serves another phone only if that gets the same ids. */
  hwIdOf(advertised: AdvertisedData): string | undefined;

  /** Without it, `readSettings` is never sent and acknowledgements are the evidence. */
  canReadSettings: boolean;
  /** Without them, the engine lets late replies run out before it sends the next frame. */
  hasSequenceNumbers: boolean;

  /** The first step on each link: a login, or reading a register that commands need. What it gives serves that link. */
  logIn?(exchange: Exchange): Promise<LinkProtocol>;
  /** What the controller holds once it is sent `schedule`, if it rounds. Such a schedule must be kept as it is. */
  keptSchedule?(schedule: Schedule): Schedule;

  /**
   * The command's frames, each sent once the one before is acknowledged. This is called anew for every
   * attempt, with a `sequence` that changes from frame to frame but not between a frame's attempts.
   * It throws, with a message for the user, for a value that it cannot encode.
   */
  framesOf(request: Request, sequence: number, localTime: number): string[];
  /** The writes that carry one frame, of at most 20 bytes each. */
  packetsOf(frame: string): Uint8Array[];
  /** Gives the function for each notification of one link. It passes on whole frames with a good checksum. */
  joinPackets(onFrame: (frame: string) => void): (packet: Uint8Array) => void;
  /** `undefined` if `received` is not a well-formed answer to `sent`. */
  answerTo(sent: string, received: string): FrameAnswer | undefined;
  /** From the acknowledgement of each of the command's frames. Figures need not be checked for sense. */
  decodeReply<C extends ReadCommand>(command: C, acknowledgements: string[]): Replies[C];
}
