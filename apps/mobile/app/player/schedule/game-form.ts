import { zodResolver } from "@hookform/resolvers/zod";
import { gameFields, parseCoordinates, parseDuration, parseTime } from "@pelada/core";
import type { GameChanges, RefusalCode, Session } from "@pelada/core";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { refusalText } from "@/data/ops";
import { duration } from "@/locales/dates";
import { typed, unlessEmpty } from "@/app/shared/input/typed";

const { shape } = gameFields;

const gameForm = z.object({
  date: shape.date,
  startTime: typed(shape.startTime, "people.form.errors.time", parseTime),
  durationMin: typed(shape.durationMin, "schedule.form.badDuration", parseDuration),
  venueName: typed(shape.venueName, "people.form.errors.venue"),
  pin: typed(
    gameFields.pick({ lat: true, lng: true }).nullable(),
    "people.form.errors.pin",
    unlessEmpty(parseCoordinates),
  ),
  capacity: shape.capacity,
});

type Filled = z.output<typeof gameForm>;
export type Shown = Required<Session["was"]>;

export const typedAs = ({ date, startTime, durationMin, venueName, capacity }: Shown) => ({
  ...{ date, startTime, venueName, capacity },
  durationMin: duration(durationMin),
  pin: "",
});

export function useGameForm(shown: Shown) {
  return useForm<z.input<typeof gameForm>, unknown, Filled>({
    resolver: zodResolver(gameForm),
    defaultValues: typedAs(shown),
  });
}

export type GameForm = ReturnType<typeof useGameForm>;

/** Only what differs from `shown`, so that a change that arrives late undoes nobody else's. */
export function changesIn({ pin, ...filled }: Filled, shown: Shown): GameChanges {
  const changes: GameChanges = Object.fromEntries(
    Object.entries(filled).filter(([name, value]) => shown[name as keyof Shown] !== value),
  );
  return changes.venueName ? { ...changes, ...pin } : changes;
}

/** Puts what the rules have against a change beside the field that can mend it. */
export function showProblem(form: GameForm, code: RefusalCode, today: string): void {
  const ofTheHour =
    code === "games_overlap" || (code === "in_the_past" && form.getValues("date") === today);
  form.setError(ofTheHour ? "startTime" : "date", { message: refusalText({ code }) });
}
