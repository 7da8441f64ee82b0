export const MAX_LINKS = 3;
const LONGEST_PROBE_GAP = 64;

/**
 * How many links to hold at once. No phone tells its limit, so a dial that is refused beside open links lowers
 * the budget. It is raised again after a number of dials that grows fourfold with each such refusal in a row.
 */
export class LinkBudget {
  links = MAX_LINKS;
  private probeGap = 1;
  private dialsToProbe = 0;

  dialWasRefused(otherLinks: number): void {
    this.links = Math.max(1, otherLinks);
    this.probeGap = Math.min(LONGEST_PROBE_GAP, this.probeGap * 4);
    this.dialsToProbe = this.probeGap;
  }

  dialWorked(otherLinks: number): void {
    if (otherLinks > 0) this.probeGap = 1;
    if (--this.dialsToProbe <= 0) this.links = MAX_LINKS;
  }
}
