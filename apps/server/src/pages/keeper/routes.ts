import {
  GAME_TYPES,
  idOfSecret,
  KEEPER_PATH,
  keeperPageView,
  parseTime,
  requestFields,
} from "@pelada/core";
import { ratingsOf } from "../../keepers/ratings";
import { gone } from "../parts";
import { needAccount } from "../sign-in";
import type { Form, PageRoute } from "../site";
import type { Visit } from "../visit";
import { keeperPage, TYPED_FIELDS } from "./page";
import type { Shown } from "./page";
import { KEEPER_WORDS } from "./words";

async function read({ sync, database, params, userId }: Visit) {
  const pageKey = idOfSecret(params.secret);
  const view = pageKey && (await sync.look((db, now) => keeperPageView(db, now, pageKey, userId)));
  if (!pageKey || !view) return null;
  const [found] = await database.query<Pick<Shown, "ratings">>(
    `select ${ratingsOf("$1::uuid")} as ratings`,
    [view.keeper.id],
  );
  return { ...view, pageKey, ratings: found?.ratings ?? [] };
}

const requestIn = (typed: Form, { cities, today }: Shown) =>
  requestFields
    .extend({ date: requestFields.shape.date.refine((date) => date >= today) })
    .safeParse({
      date: typed.date,
      startTime: parseTime(typed.startTime ?? ""),
      durationMin: Number(typed.durationMin ?? 60),
      venueName: typed.venueName,
      gameType: typed.gameType ?? GAME_TYPES[0],
      city: typed.city ?? cities[0],
    });

export const keeperRoute: PageRoute = {
  path: `${KEEPER_PATH}/:secret`,

  async show(visit) {
    const shown = await read(visit);
    return shown ? keeperPage(visit, shown) : gone(visit);
  },

  async submit(visit, typed) {
    const shown = await read(visit);
    if (!shown) return gone(visit);
    if (shown.paused) return { redirect: visit.path };
    const { data: request, error } = requestIn(typed, shown);
    if (!request) {
      const bad = TYPED_FIELDS.filter((name) => error.issues.some(({ path }) => path[0] === name));
      return keeperPage(visit, shown, { typed, bad });
    }
    const userId = await needAccount(visit, typed);
    const input = { ...request, pageKey: shown.pageKey, priceSeenCents: Number(typed.seen) };
    const refusal = await visit.act(userId, "askKeeper", input);
    if (!refusal) return { redirect: visit.path };
    const { refusals, refused } = KEEPER_WORDS[visit.language];
    return keeperPage({ ...visit, userId }, shown, {
      typed,
      error: refusals[refusal.code] ?? refused,
    });
  },
};
