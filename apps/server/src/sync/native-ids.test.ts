import { expect, it } from "vitest";
import { nativeV5In } from "./native-ids";

const idOf = nativeV5In(Buffer.from("6ba7b8109dad11d180b400c04fd430c8", "hex"));

// The first is RFC 9562's example, and the rest are from Python's uuid5.
it.each([
  ["www.example.com", "2ed6657d-e927-568b-95e1-2665a8aea6a2"],
  ["alias/João ⚽🧤", "3211f62b-74bc-5abc-bca9-b7c4dbb38327"],
  ["漢".repeat(170), "97b51873-d5e1-5c42-bfd9-ffe921a78263"],
  ["漢".repeat(171), "9d25abde-b3fe-595c-9f26-d0a085a42656"],
  ["", "4ebd0208-8328-5d69-8c44-ec50939c0967"],
])("gives the standard id, as a phone does (%#)", (name, id) => expect(idOf(name)).toBe(id));
