import { addDays, DAY, HOUR, localDate } from "@pelada/core";
import { keeperFields, PROFILE, QUINTA_FC, withKeepers } from "@pelada/core/testing";
import type { Backend, Quinta } from "@pelada/core/testing";
import { KEEPER_NAMES } from "./cast";
import { liveThrough } from "./history";

const WEEKS = 16;
const COMMENTS = [
  "Fechou o gol.",
  "Chegou cedo e orientou a zaga.",
  "Pegou até pênalti.",
  "Bom com os pés.",
];
const TALK = [
  [1, "Lista aberta, pessoal. Quem leva os coletes?"],
  [5, "Levo eu, estão lavados."],
  [9, "Chego 10 min atrasado, me põe no terceiro time."],
] as const;

async function signUpKeepers(group: Quinta) {
  const hiring = await withKeepers(group);
  const keepers = [hiring.k1, hiring.k2, hiring.k3];
  const slots = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, from: "17:00", to: "23:30" }));
  for (const [index, keeper] of keepers.entries()) {
    const name = KEEPER_NAMES[index];
    const own = {
      slots,
      priceCents: 4590 + 500 * index,
      payeeName: name,
      lat: -23.52 - index * 0.03,
      lng: -46.68 + index * 0.02,
    };
    await keeper.do("saveProfile", {
      ...PROFILE,
      name,
      position: "GK",
      isGoalkeeperFreelancer: true,
    });
    await keeper.do("saveKeeperProfile", keeperFields(keeper.name, own));
  }
  return { ...hiring, keepers };
}

/** Four months of a made-up group, whose next game is tomorrow. */
export async function seedDemo(backend: Backend, now: number) {
  let hiring: Awaited<ReturnType<typeof signUpKeepers>> | undefined;
  const group = await liveThrough(backend, {
    weeks: WEEKS,
    nextDate: addDays(localDate(now, QUINTA_FC.zone), 1),
    group: { name: "Pelada de Exemplo", guestsAllowed: true },
    async eachWeek(founded, week) {
      const { keepers, book, tap } = (hiring ??= await signUpKeepers(founded));
      const keeper = keepers[week % 4];
      if (!keeper) return undefined;
      const inviteId = await book(keeper, { sessionId: founded.weekly(week) });
      return async () => {
        await tap(founded.p(1), "claimKeeperPayment", inviteId);
        await tap(keeper, "confirmKeeperPayment", inviteId);
        const rating = { stars: week % 5 === 1 ? 4 : 5, comment: COMMENTS[week % 3] };
        await tap(founded.p(1), "rateKeeper", inviteId, rating);
      };
    },
  });
  hiring ??= await signUpKeepers(group);

  await group.at(now - 2 * DAY);
  for (const person of [...group.people, ...hiring.keepers]) {
    const ids = (await person.phone()).rows.where("notices", {}).map(({ id }) => id);
    if (ids.length > 0) await person.do("seeNotices", { ids });
    // E-mails are printed, and would bury the sign-in codes.
    await person.do("setRemindersByMail", { on: false });
  }

  await group.at(now - HOUR);
  await group.confirm(...group.range(2, 10), ...group.range(14, 21));
  await group.p(11).do("answer", { going: false });
  await group
    .p(1)
    .do("cancelGame", { sessionId: group.weekly(WEEKS + 3), reason: "Quadra em reforma" });
  await hiring.invite(hiring.k1);
  for (const [n, text] of TALK) {
    await group.p(n).do("sendMessage", { id: backend.newId(), channelId: group.groupId, text });
  }
  return { group, keeper: hiring.k1 };
}
