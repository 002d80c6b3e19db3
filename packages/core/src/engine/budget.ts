import { refuse } from "./refusal";
import type { RefusalCode } from "./refusal";

/**
 * What an op may cost its user. A command states what they were shown, and the reactions of the
 * topics above it add what it turns out to cost, so nobody owes more than they agreed to.
 */
export class Budget {
  private limit: { cents: number; refusal: RefusalCode } | undefined;
  private spent = 0;

  allow(cents: number, refusal: RefusalCode = "fee_has_risen"): void {
    this.limit = { cents, refusal };
  }

  spend(cents: number): void {
    this.spent += cents;
  }

  /** Once every reaction has run, so that the refusal can name the whole amount. */
  check(): void {
    if (this.limit && this.spent > this.limit.cents)
      refuse(this.limit.refusal, { cents: this.spent });
  }
}
