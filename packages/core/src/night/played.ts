import { whenSaved } from "../engine/topic";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { backOn, finishesAt, isLive } from "../schedule/game";
import { nightNotices } from "./notices";

/** A night with a finished match was played, whoever called it off or moved it meanwhile. */
export const playedNightsStand = whenSaved("sessions", (ctx, saved) => {
  if (!saved.hasResult || isLive(saved)) return;
  const game = ctx.need("sessions", saved.id);
  const finishedAt = game.finishedAt ?? (game.closed ? finishesAt(game) : null);
  ctx.update("sessions", game.id, { ...backOn(game), finishedAt });
  const news = game.movedToId ? nightNotices.night_stands_on_its_date : nightNotices.night_stands;
  notify(ctx, adminsOf(ctx, game.groupId), news, aboutGame(game));
});
