import type { World } from "../World";
import { ChoiceLedger } from "./ChoiceLedger";
import type { LampLedger } from "./LampLedger";
import type { ControllerTraits, JudgedSetting } from "./LampValues";
import { screensOf, type LampRow, type Screens } from "./PhoneScreens";

export interface Link {
  /** It read Waiting or Unsure, or the phone could not know that it should. */
  wasAnnounced: boolean;
  lastReadBackId?: string;
  readAt?: number;
  /** The read that follows an ignored command only asks whether the lamp still answers. */
  wasLastIgnored?: boolean;
  /** The settings that this link was found entitled to write. */
  writes: Set<JudgedSetting>;
}

/** The dealings of one phone with one lamp. */
export class Dealings {
  /** When the lamp last changed without this phone being told, if it has not read it since. */
  changedUnseenAt?: number;
  link?: Link;
  linkedUntil = -Infinity;
  framesOnLastLink = 0;
  readonly orders = new Set<JudgedSetting>();
  /** By setting: the date of the latest choice that it knows the lamp to have held. */
  heldChoiceAt: Partial<Record<JudgedSetting, number>> = {};
  /** By setting and value: until when this phone, or one that it has heard from, may have sent it. */
  readonly chosenUntil = new Map<string, number>();
  lastRow?: LampRow;
  /** One file can take a controller off one pole and put it on another. */
  poleId?: string;
  lastReadAt = -Infinity;
}

/** What one phone's user has done, and what the phone can be expected to know. */
export class PhoneLedger {
  readonly choices = new ChoiceLedger();
  /** Changes of choices that the user has asked for, and that come about with a lamp's answer. */
  readonly awaited = new Set<string>();
  screens: Screens;
  private readonly dealings = new Map<LampLedger, Dealings>();

  constructor(
    readonly name: string,
    readonly world: World,
    private readonly traits: ControllerTraits,
  ) {
    this.screens = screensOf(world);
  }

  with(lamp: LampLedger) {
    if (!this.dealings.has(lamp)) this.dealings.set(lamp, new Dealings());
    return this.dealings.get(lamp)!;
  }

  isUpToDateOn(lamp: LampLedger) {
    return this.with(lamp).changedUnseenAt === undefined;
  }

  isLinkedTo(lamp: LampLedger) {
    return [...this.world.radio.links.values()].includes(lamp.real);
  }

  row(lamp: LampLedger) {
    return this.screens.rows.get(lamp.hwId);
  }

  wanted(lamp: LampLedger, setting: JudgedSetting) {
    return this.choices.wanted(lamp.hwId, setting, this.traits);
  }
}
