/** What a file carries of its phone's knowledge: for each phone, up to when its doings are in it. */
export type Heard = ReadonlyMap<object, number>;

/**
 * Finds the subjects, each a lamp or one field, of which two phones made edits or observations apart and closer in
 * time than their clocks differ. Only these may be misordered, so only these are spared the rules about dates.
 */
export class ClockDifferences {
  private readonly errorsMs = [0];
  private readonly lastEvents = new Map<string, Map<object, number>>();
  private readonly heard = new Map<object, Map<object, number>>();
  private readonly misordered = new Set<string>();

  /** A date that one clock gave is passed on by the others, so it is the widest difference that counts. */
  get spanMs() {
    return Math.max(...this.errorsMs) - Math.min(...this.errorsMs);
  }

  noteError(errorMs: number) {
    this.errorsMs.push(errorMs);
  }

  noteEvent(phone: object, subject: string, now: number) {
    const events = this.lastEvents.get(subject) ?? new Map<object, number>();
    for (const [other, at] of events) {
      const isKnown = other === phone || at <= (this.heard.get(phone)?.get(other) ?? -Infinity);
      if (!isKnown && now - at < this.spanMs) this.misordered.add(subject);
    }
    this.lastEvents.set(subject, events.set(phone, now));
  }

  heardBy(phone: object, now: number): Heard {
    return new Map(this.heard.get(phone)).set(phone, now);
  }

  hear(phone: object, news: Heard) {
    const heard = this.heard.get(phone) ?? new Map<object, number>();
    for (const [other, at] of news) heard.set(other, Math.max(at, heard.get(other) ?? -Infinity));
    this.heard.set(phone, heard);
  }

  mayMisorder(subject: string) {
    return this.misordered.has(subject);
  }
}
