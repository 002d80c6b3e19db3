import { headlineOf, invitePath, listPathView, weekdayOf } from "@pelada/core";
import type {
  Break,
  ChangePreview,
  CommandName,
  GameChanges,
  Group,
  InputOf,
  Refusal,
  ScheduleFrame,
  Session,
} from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { dispatch, refusalText } from "@/data/ops";
import { readView } from "@/data/views";
import { weekdayName } from "@/locales/dates";
import { serverAddress } from "@/services/server-address";
import { breakDates, detailsText, someDetails, whenText } from "@/app/shared/schedule/wording";

/** A change that was just made, with the message that passes it on. */
export interface News {
  title: string;
  message: string;
  /** The day to show on the calendar. */
  date: string;
  game?: Session;
  undo?: () => News | null;
  verdict: Promise<Refusal | null>;
}

/** What each of the schedule's forms is given. */
export interface ChangeProps {
  frame: ScheduleFrame;
  onClose: () => void;
  onDone: (news: News) => void;
}

type Told = Omit<News, "verdict" | "message"> & { lines: (string | false)[]; aboutId?: string };

/** Null, after a toast, if the rules refuse it. */
function send<Name extends CommandName>(
  group: Group,
  command: Name,
  input: InputOf<Name>,
  { lines, aboutId, ...news }: Told,
): News | null {
  const { refusal, verdict } = dispatch(command, input);
  if (refusal) {
    showToast({ text: refusalText(refusal), tone: "error" });
    return null;
  }
  // A game's own page, since whoever has no account must answer again there.
  const gameId = aboutId ?? news.game?.id;
  const path = gameId ? readView(listPathView, group, gameId) : invitePath(group.inviteCode);
  const link = serverAddress + path;
  const message = [`*${group.name}*`, ...lines, link].filter(Boolean).join("\n");
  return { ...news, message, verdict };
}

const idsOf = ({ groupId, id }: Session) => ({ groupId, sessionId: id });

const whenAndWhere = (game: Session) => someDetails(game, ["date", "startTime", "venueName"]);

export function cancelGame(group: Group, game: Session, reason: string, feeSeenCents: number) {
  return send(
    group,
    "cancelGame",
    { ...idsOf(game), reason, feeSeenCents },
    {
      title: t("schedule.news.cancelled"),
      lines: [
        t("schedule.message.cancelled", { when: whenText(game) }),
        reason && t("schedule.message.reason", { reason }),
      ],
      date: game.date,
      aboutId: game.id,
      undo: () => restoreGame(group, game),
    },
  );
}

export function restoreGame(group: Group, game: Session): News | null {
  return send(group, "restoreGame", idsOf(game), {
    title: t("schedule.news.restored"),
    lines: [t("schedule.message.restored", { details: whenAndWhere(game) })],
    date: game.date,
    game,
  });
}

type Move = ChangePreview["moves"][number];

function differences({ before, after, changed }: Move): Told["lines"] {
  const others = changed.filter((detail) => detail === "durationMin" || detail === "capacity");
  return [
    someDetails(after, others),
    changed.length > 0 && t("schedule.message.was", { details: someDetails(before, changed) }),
    changed.includes("date") &&
      t("schedule.message.gone", { date: detailsText({ date: before.date }) }),
  ];
}

export function changeGame(group: Group, move: Move, changes: GameChanges) {
  const { after: game } = move;
  return send(
    group,
    "changeGame",
    { ...idsOf(game), changes },
    {
      title: t("schedule.news.changed"),
      lines: [t("schedule.message.changed", { details: whenAndWhere(game) }), ...differences(move)],
      date: game.date,
      game,
    },
  );
}

/** Told by the first game that is on, and by the first that goes the usual way. */
export function changeFollowing(group: Group, from: Session, moves: Move[], changes: GameChanges) {
  const first = headlineOf(moves) ?? moves[0];
  if (!first) return null;
  const { after: game } = first;
  const isUsual = ({ after }: Move) => after.own.length === 0 && after.startsAt >= game.startsAt;
  const usual = moves.find(isUsual)?.after ?? game;
  const details = someDetails(usual, ["startTime", "venueName"]);
  return send(
    group,
    "changeFollowing",
    { ...idsOf(from), changes },
    {
      title: t("schedule.news.following"),
      lines: [
        t("schedule.message.following", { date: detailsText({ date: game.date }) }),
        `${weekdayName(weekdayOf(usual.date))} · ${details}`,
        ...differences(first),
      ],
      date: game.date,
      game,
    },
  );
}

export function addGame(group: Group, game: Session) {
  const { id, groupId, seriesId, date, startTime, durationMin, venueName, lat, lng, capacity } =
    game;
  return send(
    group,
    "addGame",
    { id, groupId, seriesId, date, startTime, durationMin, venueName, lat, lng, capacity },
    {
      title: t("schedule.news.added"),
      lines: [t("schedule.message.added", { details: whenAndWhere(game) })],
      date,
      game,
    },
  );
}

export function takeBreak(group: Group, dates: Break, feeSeenCents: number) {
  return send(
    group,
    "takeBreak",
    { groupId: group.id, ...dates, feeSeenCents },
    {
      title: t("schedule.news.paused"),
      lines: [t("schedule.message.paused", breakDates(dates))],
      date: dates.from,
      undo: () => endBreak(group, dates, dates.from),
    },
  );
}

/** Names the break by its last day: one that reaches the server late has lost its first days. */
export function endBreak(group: Group, dates: Break, date: string): News | null {
  return send(
    group,
    "endBreak",
    { groupId: group.id, date: dates.to },
    {
      title: t("schedule.news.resumed"),
      lines: [t("schedule.message.resumed", breakDates(dates))],
      date,
    },
  );
}
