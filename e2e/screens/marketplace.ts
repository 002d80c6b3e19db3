import { PROFILE, withKeepers } from "@pelada/core/testing";
import type { Quinta } from "@pelada/core/testing";

export const LONG_KEEPER = "Cleberson Aparecido dos Santos Paredão";

/**
 * Made-up dealings with a keeper of a long name, up to the morning of 12/05: 06/05 was played, and
 * its payment is claimed. Its rating is as long as one can be.
 */
export async function afterFirstHire(fc: Quinta) {
  const hiring = await withKeepers(fc, {
    priceCents: 123_456,
    lateCancelPercent: 50,
    bio: "Quinze anos de várzea e futsal. Levo minhas luvas, chego cedo e oriento a zaga.",
    lat: -23.55,
    lng: -46.68,
  });
  const { k1, book, tap } = hiring;
  await k1.do("saveProfile", { ...PROFILE, name: LONG_KEEPER, isGoalkeeperFreelancer: true });
  const played = await book(k1, { sessionId: fc.weekly(0) });
  await fc.at("12/05 09:00");
  await tap(fc.p(1), "claimKeeperPayment", played);
  const rate = () =>
    tap(fc.p(1), "rateKeeper", played, { stars: 4, comment: "Fechou o gol. ".repeat(20) });
  return { ...hiring, played, rate };
}
