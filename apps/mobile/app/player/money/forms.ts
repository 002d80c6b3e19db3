import { entryFields, parseMoney } from "@pelada/core";
import { z } from "zod";
import { typed } from "@/app/shared/input/typed";

const { description, amountCents, date } = entryFields.shape;

export const amountForm = z.object({
  amountCents: typed(amountCents, "money.entry.badAmount", parseMoney),
});

export const entryForm = amountForm.extend({
  description: typed(description, "money.entry.badDescription"),
  date,
});
