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
import type { Answer, Form, PageRoute } from "../site";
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

async function answerRequest(visit: Visit, shown: Shown, form: Form): Promise<Answer> {
  const { userId } = visit;
  const inviteId = shown.requests.find(({ id }) => id === form.invite)?.id;
  if (!userId || !inviteId) return { redirect: visit.path };
  const input = { inviteId, cents: Number(form.cents) };
  const refusal = await (form.act === "paid"
    ? visit.act(userId, "claimKeeperPayment", { ...input, knewCents: Number(form.knew) })
    : visit.act(userId, "acceptCounterOffer", input));
  // The page itself says what became of a request that has moved on.
  if (!refusal || refusal.code === "invite_moved_on") return { redirect: visit.path };
  const { refusals, refused } = KEEPER_WORDS[visit.language];
  return keeperPage(visit, shown, { error: refusals[refusal.code] ?? refused });
}

export const keeperRoute: PageRoute = {
  path: `${KEEPER_PATH}/:secret`,

  async show(visit) {
    const shown = await read(visit);
    return shown ? keeperPage(visit, shown) : gone(visit);
  },

  async submit(visit, typed) {
    const shown = await read(visit);
    if (!shown) return gone(visit);
    if (typed.act) return answerRequest(visit, shown, typed);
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
