const MAX_LINKS = 3;
const LONGEST_PROBE_GAP = 64;

/**
 * How many links to hold at once. No phone tells its limit, so a failed early dial lowers the budget,
 * and it is tried again after a number of visits that grows fourfold with each failure in a row.
 */
export class LinkBudget {
  links = MAX_LINKS;
  private probeGap = 1;
  private visitsToProbe = 0;

  earlyDialFailed(otherLinks: number): void {
    this.links = Math.max(1, otherLinks);
    this.probeGap = Math.min(LONGEST_PROBE_GAP, this.probeGap * 4);
    this.visitsToProbe = this.probeGap;
  }

  earlyDialWorked(): void {
    this.probeGap = 1;
  }

  visitEnded(): void {
    if (--this.visitsToProbe <= 0) this.links = MAX_LINKS;
  }
}
