import { ExecaError } from "execa";
import { styleText } from "node:util";

export interface Part {
  name: string;
  /** Rejects when the part fails. May resolve with a short note, such as how many tests ran. */
  run: () => Promise<unknown>;
}

interface Outcome {
  name: string;
  passed: boolean;
  seconds: number;
  note: string;
}

function lineFor({ name, passed, seconds, note }: Outcome): string {
  const verdict = passed ? styleText("green", "pass") : styleText("red", "FAIL");
  return `${verdict}  ${name.padEnd(32)}${seconds.toFixed(0).padStart(4)} s  ${note}`.trimEnd();
}

function explanation(error: unknown): unknown {
  if (error instanceof ExecaError) return [error.shortMessage, error.all].join("\n");
  return error instanceof Error ? error.message : error;
}

async function runPart({ name, run }: Part): Promise<Outcome> {
  const start = performance.now();
  const outcome = { name, passed: true, seconds: 0, note: "" };
  try {
    const note = await run();
    if (typeof note === "string") outcome.note = note;
  } catch (error) {
    outcome.passed = false;
    console.error(`\n──── ${name} ────`);
    console.error(explanation(error));
  }
  outcome.seconds = (performance.now() - start) / 1000;
  console.log(lineFor(outcome));
  return outcome;
}

/** Runs the parts in order, `lanes` at a time. A failure prints its output and stops no other. */
export async function runParts(parts: Part[], lanes: number): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  const queue = parts.entries();
  const lane = async () => {
    for (const [index, part] of queue) outcomes[index] = await runPart(part);
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  if (outcomes.some(({ passed }) => !passed)) process.exitCode = 1;
  return outcomes;
}

export function printSummary(outcomes: Outcome[]): void {
  const failed = outcomes.filter(({ passed }) => !passed).length;
  const verdict = failed ? `${failed} of ${outcomes.length} parts failed` : "Everything passed";
  console.log(["", "Summary", ...outcomes.map(lineFor)].join("\n"));
  console.log(`\n${verdict}, in ${process.uptime().toFixed(0)} s.`);
}
