import { LampConnection, type ConnectionSetup } from "./LampConnection";
import { LampFailed, NO_CONNECTION, PausedByPhone } from "./LampResult";
import { LinkBudget, MAX_LINKS } from "./LinkBudget";

/** `noRoom`: the phone refused a dial while other links were open, which need not be the lamp's fault. */
export type DialEnding = "connected" | "failed" | "noRoom";

/** The open links: a few at most, and one dial at a time. Each works by itself, so a slow lamp holds up no other. */
export class ConnectionPool {
  /** Called when another dial may have become possible. */
  onRoom: () => void = () => undefined;
  /** By hwId. */
  private readonly connections = new Map<string, LampConnection>();
  private readonly budget = new LinkBudget();
  private dialling?: LampConnection;
  private lastSequence = 0;

  constructor(private readonly setup: Omit<ConnectionSetup, "nextSequence">) {}

  get hasRoom(): boolean {
    return !this.dialling && this.connections.size < MAX_LINKS && this.linksInUse < this.budget.links;
  }

  /** A link that is closing has gone by the time that a new dial is through. */
  private get linksInUse(): number {
    return [...this.connections.values()].filter(({ cutBy }) => !cutBy).length;
  }

  /** The lamps that have answered their dial. */
  get connectedHwIds(): string[] {
    return [...this.connections].flatMap(([hwId, connection]) => (connection === this.dialling ? [] : hwId));
  }

  has(hwId: string): boolean {
    return this.connections.has(hwId);
  }

  hasAnswered(hwId: string): boolean {
    return this.connections.get(hwId)?.hasAnswered ?? false;
  }

  cancel(hwId: string): void {
    this.connections.get(hwId)?.cancel();
  }

  pauseAll(): void {
    for (const connection of this.connections.values()) connection.cut(new PausedByPhone());
  }

  /** Dials, calls `work` however that ends, and always hangs up afterwards. */
  async withConnection(
    hwId: string,
    dialLimitMs: number,
    work: (connection: LampConnection, dial: DialEnding) => Promise<void>,
  ): Promise<void> {
    const connection = new LampConnection({ ...this.setup, nextSequence: () => ++this.lastSequence }, hwId);
    try {
      await work(connection, await this.dial(connection, dialLimitMs));
    } finally {
      const closed = connection.close();
      this.onRoom();
      await closed;
      this.connections.delete(hwId);
      if (this.dialling === connection) this.dialling = undefined;
      this.onRoom();
    }
  }

  private async dial(connection: LampConnection, limitMs: number): Promise<DialEnding> {
    const otherLinks = this.linksInUse;
    this.connections.set(connection.hwId, connection);
    this.dialling = connection;
    try {
      await connection.open(limitMs, () => {
        this.dialling = undefined;
        this.budget.dialWorked(otherLinks);
        this.onRoom();
      });
      return "connected";
    } catch (error) {
      const wasRefused =
        error instanceof LampFailed && error.failure !== NO_CONNECTION && !connection.isCancelled;
      if (!wasRefused || this.dialling !== connection || otherLinks === 0) return "failed";
      this.budget.dialWasRefused(this.linksInUse);
      return "noRoom";
    }
  }
}
