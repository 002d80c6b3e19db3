import { z } from "zod";
import { parsePhone } from "../input";
import { inviteCommand } from "./invite-command";

const whatsAppNumber = z
  .string()
  .max(20)
  .refine((text) => parsePhone(text) === text);

export const shareWhatsApp = inviteCommand(
  "shareWhatsApp",
  { phone: whatsAppNumber },
  (ctx, invite, { phone }, side) =>
    side === "keeper"
      ? { ...invite, keeperPhone: phone }
      : { ...invite, groupPhone: phone, groupPhoneBy: ctx.userId },
);

export const hideWhatsApp = inviteCommand("hideWhatsApp", {}, (_, invite, __, side) =>
  side === "keeper"
    ? { ...invite, keeperPhone: null }
    : { ...invite, groupPhone: null, groupPhoneBy: null },
);
