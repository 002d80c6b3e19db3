import { useCallback } from "react";
import { create } from "zustand";

export type CourtSheet =
  | { kind: "player"; playerId: string }
  /** Who assisted this goal? */
  | { kind: "assister"; goalId: string }
  /** Which goal did this player assist? */
  | { kind: "assisted"; playerId: string }
  | { kind: "borrow"; shirt: number }
  | { kind: "teams" }
  | { kind: "correction" }
  | { kind: "result" };

/** What the live screen holds about one match, apart from its rows. */
interface Court {
  sheet: CourtSheet | null;
  /** Chosen before kick-off, and sent with it. */
  regulationMin: number | null;
  /** The shirt that each borrowed player wears. */
  loans: Record<string, number>;
  /** The reasons to end the match that the admin has answered with "play on". */
  playedOn: string[];
}

const FRESH: Court = { sheet: null, regulationMin: null, loans: {}, playedOn: [] };

const useLatestCourt = create<{ match: string; court: Court }>(() => ({ match: "", court: FRESH }));

const courtOf = (latest: { match: string; court: Court }, match: string) =>
  latest.match === match ? latest.court : FRESH;

/** Each match starts afresh, also when another phone ends the one before. */
export function useCourt(sessionId: string, number: number) {
  const match = `${sessionId}/${number}`;
  const court = useLatestCourt((latest) => courtOf(latest, match));
  const change = useCallback(
    (patch: Partial<Court>) =>
      useLatestCourt.setState((latest) => ({
        match,
        court: { ...courtOf(latest, match), ...patch },
      })),
    [match],
  );
  return { ...court, change };
}
