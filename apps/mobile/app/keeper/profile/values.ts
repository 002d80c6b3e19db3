import {
  formatPixKey,
  KEEPER_DEFAULTS,
  keeperProfileFields,
  moneyText,
  parseHeight,
  parseMoney,
  parseTime,
} from "@pelada/core";
import type { KeeperProfile, User, WeeklySlot } from "@pelada/core";
import type { Control } from "react-hook-form";
import { z } from "zod";
import type { City } from "@/app/shared/input/city-field";
import { typedPixKey } from "@/app/shared/input/pix-key-field";
import { typed, unlessEmpty } from "@/app/shared/input/typed";

const rules = keeperProfileFields.shape;
const time = typed(rules.slots.element.shape.from, "keeperMode.form.badTime", parseTime);
const place = keeperProfileFields.pick({ city: true, state: true });

const yearsIn = (text: string) => Number(/^\s*(\d+)\s*(anos?|years?)?\s*$/i.exec(text)?.[1]);

const typedPlace = z
  .custom<City>()
  .refine((value) => place.safeParse(value).success)
  .pipe(place);
const leftBlank = z
  .custom<City>()
  .refine(({ city }) => city.trim() === "")
  .transform(() => null);

export const MAX_STRETCHES = 6;

/** The profile as it is typed. A stretch is the same hours on several weekdays. */
export const keeperForm = keeperProfileFields
  .pick({
    payBefore: true,
    pitches: true,
    gapMin: true,
    lateCancelPercent: true,
    lat: true,
    lng: true,
    radiusKm: true,
  })
  .extend({
    priceCents: typed(rules.priceCents, "keeperMode.form.badPrice", parseMoney),
    place: typedPlace,
    otherCities: z.array(z.object({ place: z.union([typedPlace, leftBlank]) })),
    pixKey: typedPixKey.pipe(z.string("keeperMode.form.needsKey")),
    payeeName: typed(rules.payeeName, "keeperMode.form.needsPayee"),
    bio: typed(rules.bio, "keeperMode.form.longBio"),
    yearsInGoal: typed(
      rules.yearsInGoal.unwrap(),
      "bookings.profile.badYears",
      unlessEmpty(yearsIn),
    ),
    heightCm: typed(
      rules.heightCm.unwrap(),
      "bookings.profile.badHeight",
      unlessEmpty(parseHeight),
    ),
    stretches: z.array(
      z.object({
        weekdays: z.array(z.int()).min(1, "keeperMode.form.needsDay"),
        from: time,
        to: time,
      }),
    ),
  })
  .transform(({ place: where, otherCities, stretches, ...fields }) => ({
    ...fields,
    ...where,
    otherCities: otherCities.flatMap((other) => other.place ?? []),
    slots: stretches.flatMap(({ weekdays, from, to }) =>
      weekdays.map((weekday) => ({ weekday, from, to })),
    ),
  }));

export type Typed = z.input<typeof keeperForm>;
export type KeeperControl = Control<Typed, unknown, z.output<typeof keeperForm>>;

function stretchesOf(slots: WeeklySlot[]): Typed["stretches"] {
  const stretches: Typed["stretches"] = [];
  for (const { weekday, from, to } of slots) {
    const same = stretches.find((stretch) => stretch.from === from && stretch.to === to);
    if (same) same.weekdays.push(weekday);
    else stretches.push({ weekdays: [weekday], from, to });
  }
  return stretches;
}

/** A first profile starts from what Onboarding was told. */
export function typedFrom(profile: KeeperProfile | null, user: User | null): Typed {
  const { gapMin, lateCancelPercent, radiusKm, bio, slots } = profile ?? KEEPER_DEFAULTS;
  const { payBefore, pitches, yearsInGoal, heightCm } = profile ?? KEEPER_DEFAULTS;
  const known = profile ?? user;
  return {
    ...{ gapMin, radiusKm, bio, lat: known?.lat ?? null, lng: known?.lng ?? null },
    lateCancelPercent: rules.lateCancelPercent.parse(lateCancelPercent),
    payBefore,
    pitches,
    yearsInGoal: String(yearsInGoal ?? ""),
    heightCm: String(heightCm ?? ""),
    priceCents: profile ? moneyText(profile.priceCents) : "",
    place: { city: known?.city ?? "", state: known?.state ?? null },
    otherCities: profile?.otherCities.map((other) => ({ place: other })) ?? [],
    pixKey: profile?.pixKey ? formatPixKey(profile.pixKey) : "",
    payeeName: profile?.payeeName ?? user?.name ?? "",
    stretches: stretchesOf(slots),
  };
}
