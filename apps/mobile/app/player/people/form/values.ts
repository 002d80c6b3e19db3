import { zodResolver } from "@hookform/resolvers/zod";
import {
  cleanText,
  formatPixKey,
  groupFields,
  isInOrder,
  momentOf,
  moneyText,
  parseCoordinates,
  parseMoney,
  parseTime,
  pixText,
  weekTimeOf,
  zoneOfState,
} from "@pelada/core";
import type { GROUP_DEFAULTS, GroupFields } from "@pelada/core";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { Position } from "@/services/position";
import type { City } from "@/app/shared/input/city-field";
import { typedPixKey } from "@/app/shared/input/pix-key-field";
import { typed, unlessEmpty } from "@/app/shared/input/typed";

const { shape } = groupFields;
const fee = typed(shape.dailyFeeCents, "people.form.errors.fee", unlessEmpty(parseMoney));
const time = typed(shape.startTime, "people.form.errors.time", parseTime);
const pin = z.object({ lat: z.number(), lng: z.number() }).nullable();

/** What is typed and tapped, and how it becomes the group's fields. */
const groupForm = groupFields
  .omit({ city: true, state: true, lat: true, lng: true, opensOn: true, deadlineOn: true })
  .extend({
    /** Null leaves the list without that moment. */
    opensDay: shape.weekday.nullable(),
    opensTime: time,
    deadlineDay: shape.weekday.nullable(),
    deadlineTime: time,
    name: typed(shape.name, "people.form.errors.name"),
    startTime: time,
    venueName: typed(shape.venueName, "people.form.errors.venue"),
    town: z
      .custom<City>()
      .refine(({ state }) => state)
      .pipe(groupFields.pick({ city: true, state: true })),
    pin: typed(pin, "people.form.errors.pin", unlessEmpty(parseCoordinates)),
    /** Null follows the state. */
    zone: shape.zone.nullable(),
    monthlyFeeCents: fee,
    dailyFeeCents: fee,
    pixKey: typedPixKey,
    payeeName: z.string(),
  })
  .refine(({ pixKey, payeeName }) => !pixKey || pixText(payeeName), {
    path: ["payeeName"],
    error: "people.form.errors.payee",
  })
  .transform(({ opensDay, opensTime, deadlineDay, deadlineTime, ...fields }) => ({
    ...fields,
    opensOn: opensDay === null ? null : momentOf({ weekday: opensDay, time: opensTime }, fields),
    deadlineOn:
      deadlineDay === null ? null : momentOf({ weekday: deadlineDay, time: deadlineTime }, fields),
  }))
  .refine(isInOrder, { path: ["deadlineTime"], error: "people.form.errors.deadline" })
  .transform(({ town, pin, zone, payeeName, ...fields }): GroupFields => ({
    ...fields,
    ...town,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    zone: zone ?? zoneOfState(town.state),
    payeeName: fields.pixKey ? cleanText(payeeName) : null,
  }));

export const pinText = ({ lat, lng }: Position) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
const feeText = (cents: number | null) => (cents === null ? "" : moneyText(cents));

/** A whole group, or a new one's defaults. */
export type Draft = Pick<GroupFields, keyof typeof GROUP_DEFAULTS> &
  Partial<Omit<GroupFields, "state">> &
  City;

export function useGroupForm({ city, state, lat, lng, zone, ...draft }: Draft) {
  const [opens, deadline] = [draft.opensOn, draft.deadlineOn].map((moment) =>
    moment === null ? null : weekTimeOf(moment, draft.weekday ?? 0),
  );
  return useForm<z.input<typeof groupForm>, unknown, GroupFields>({
    resolver: zodResolver(groupForm),
    defaultValues: {
      ...draft,
      name: draft.name ?? "",
      startTime: draft.startTime ?? "",
      venueName: draft.venueName ?? "",
      opensDay: opens?.weekday ?? null,
      opensTime: opens?.time ?? "09:00",
      deadlineDay: deadline?.weekday ?? null,
      deadlineTime: deadline?.time ?? "12:00",
      town: { city, state },
      // Written in full, so that a pin which nobody touched does not count as changed.
      pin: lat === null || lng === null ? "" : `${lat}, ${lng}`,
      zone: zone && state && zone !== zoneOfState(state) ? zone : null,
      monthlyFeeCents: feeText(draft.monthlyFeeCents),
      dailyFeeCents: feeText(draft.dailyFeeCents),
      pixKey: draft.pixKey ? formatPixKey(draft.pixKey) : "",
      payeeName: draft.payeeName ?? "",
    },
  });
}

export interface Part {
  control: ReturnType<typeof useGroupForm>["control"];
  /** Leaves out what belongs to the whole group, for the form of one of its days. */
  onlyDay?: boolean;
}

/** Monday first, as people count a week of games. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];
