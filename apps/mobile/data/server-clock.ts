/** The phone's clock, corrected by its last known distance from the server's. */
export class ServerClock {
  offset = 0;
  private timeLost = 0;

  /** `passed` is the latest time that is known to have come. */
  now(passed: number): number {
    const time = Date.now() + this.offset;
    const behind = passed - time;
    // A clock that was reset, as by a flat battery, runs on from there.
    this.timeLost = behind > 0 ? Math.max(this.timeLost, behind) : 0;
    return time + this.timeLost;
  }

  /**
   * The server read its clock between the asking and now, which may be days later if the phone was
   * locked meanwhile. The offset moves only as far as that proves it wrong.
   */
  offsetAfter(askedAt: number, serverSaid: number): number {
    return Math.max(serverSaid - Date.now(), Math.min(this.offset, serverSaid - askedAt));
  }
}
