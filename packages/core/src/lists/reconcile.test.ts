import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { roster } from "../people/access";
import { quintaWithPastes } from "../testing/pastes";

const [BETO, CAIO, LEO, JOAO] = ["Roberto Alves", "Caio Prado", "Leonardo Dias", "João Pedro Sá"];

/** Three places: Beto, Caio and Leonardo confirm a minute apart, and João waits. */
async function fullGame(group = {}) {
  const club = await quintaWithPastes({ players: 8, group: { capacity: 3, ...group } });
  for (const n of [1, 2, 5, 6]) {
    await club.at(`11/05 09:0${n}`);
    await club.confirm(club.p(n));
  }
  await club.at("11/05 10:00");
  return club;
}

const personNamed = (club, name) => club.db.where("memberships", { name })[0];
const nameOnly = (club) =>
  roster(club.db, club.groupId)
    .filter(({ kind }) => kind === "nameOnly")
    .map(({ name, billing, position }) => [name, billing, position].join(" ").trim())
    .sort();

describe("a pasted list against the app's", () => {
  it("shows a deleted name and a waiting one moved up, and matches them in one go", async () => {
    const club = await fullGame();
    const text = club.share().replace(`1. ${JOAO}`, "").replace(CAIO, JOAO);
    expect(club.changes(club.preview(text)).sort()).toEqual([
      `${CAIO} going>none`,
      `${JOAO} waiting>going`,
    ]);
    await club.apply(club.preview(text));
    expect(club.names("confirmed")).toEqual([BETO, JOAO, LEO]);
    expect(club.told("promoted")).toEqual([JOAO]);
    expect(club.changes(club.preview(text))).toEqual([]);
  });

  it("follows the order, and who is going and who waits", async () => {
    const club = await fullGame();
    const preview = club.preview("1. Leonardo\n2. João\n3. Beto\nEspera\n1. Rui\n2. Caio");
    expect(club.changes(preview).sort()).toEqual([
      `${CAIO} going>waiting`,
      `${JOAO} waiting>going`,
      "Rui Matos none>waiting",
      "order",
    ]);
    await club.apply(preview);
    expect(club.names("confirmed")).toEqual([LEO, JOAO, BETO]);
    expect(club.names("waitlist")).toEqual(["Rui Matos", CAIO]);
    expect(club.told("swapped_out")).toEqual([CAIO]);
  });

  it("takes nobody off for a list of only the absentees or the waiting", async () => {
    const club = await fullGame();
    await club.apply(club.preview("Espera\nRui\n\nFora\nMarcos"));
    expect(club.names("confirmed")).toEqual([BETO, CAIO, LEO]);
    expect(club.names("waitlist")).toEqual([JOAO, "Rui Matos"]);
    expect(club.names("declined")).toEqual(["Marcos Paredes"]);
  });

  it("asks before overriding someone's own answer or away dates, and not an admin's", async () => {
    const club = await fullGame();
    await club.p(8).do("answer", { going: false });
    await club.p(1).do("answer", { membershipId: club.p(3).id, going: false });
    const away = { firstDate: "2027-05-13", lastDate: "2027-05-13" };
    await club.p(7).do("markAway", { absenceId: club.backend.newId(), ...away });
    const text = "1. Beto\n2. Caio\n3. Rui\n4. Marcos\n5. João\n6. José Lima";
    expect(club.changes(club.preview(text))).toEqual([
      "Rui Matos declined>going?ownAnswer",
      "Marcos Paredes declined>going?away",
      "José Lima declined>waiting",
      `${LEO} going>none?ownAnswer`,
    ]);
    await club.apply(club.preview(text));
    expect(club.names("confirmed")).toEqual([BETO, CAIO, LEO]);
    await club.apply(club.preview(text), "all");
    expect(club.names("confirmed")).toEqual([BETO, CAIO, "Rui Matos"]);
  });

  it("asks about someone who answered after the list was shared", async () => {
    const club = await fullGame();
    const text = club.share();
    await club.p(2).do("answer", { going: false });
    await club.confirm(club.p(8));
    expect(club.changes(club.preview(text))).toEqual([
      `${CAIO} declined>going?ownAnswer`,
      "Rui Matos waiting>none?ownAnswer",
    ]);
  });

  it("leaves an answer that the admin could not have seen", async () => {
    const club = await fullGame();
    const preview = club.preview("Espera\n1. Rui");
    await club.p(8).do("answer", { going: false });
    await club.at("11/05 11:00");
    await club.apply(preview);
    expect(club.names("declined")).toEqual(["Rui Matos"]);
  });

  it("asks before a regular with a fixed place is taken off, who then stays off", async () => {
    const club = await quintaWithPastes({ players: 2, group: { placeRule: "monthlyIn" } });
    expect(club.changes(club.preview("1. Beto"))).toEqual([`${CAIO} going>declined?fixedPlace`]);
    await club.apply(club.preview("1. Beto"), "all");
    expect(club.names("confirmed")).toEqual([BETO]);
  });

  it("keeps places for the regulars, unless the list says who waits", async () => {
    const club = await quintaWithPastes({ group: { placeRule: "monthlyFirst" } });
    await club.apply(club.preview("1. Tadeu\n2. Caio"));
    expect(club.names("waitlist")).toEqual(["Tadeu"]);
    expect(club.changes(club.preview("1. Tadeu\n2. Caio"))).toEqual([]);
    await club.apply(club.preview("1. Tadeu\n2. Caio\nEspera\n1. Nuno"));
    expect(club.names("confirmed")).toEqual(["Tadeu", CAIO]);
  });

  it.each([
    ["Rui", "Rui", "Rui Matos"],
    ["Rui Matos", "Rui", "Rui Matos"],
    ["Tadeu", "tadeu", "tadeu"],
  ])("takes %s in the list and %s under Fora for out", async (listed, absent, name) => {
    const club = await quintaWithPastes({ players: 8 });
    await club.apply(club.preview(`1. Caio\n2. ${listed}\nFora\n1. ${absent}`));
    expect(club.names("confirmed")).toEqual([CAIO]);
    expect(club.names("declined")).toEqual([name]);
    expect(nameOnly(club).length).toBe(name === "tadeu" ? 1 : 0);
  });

  it("gives a guest their host, who is charged, and takes them for no member", async () => {
    const club = await quintaWithPastes({ players: 8 });
    const text = "1. Ivo (amigo do Caio)\n2. Marcos (amigo Rui)\n3. Téo (conv. Tadeu)\n4. Tadeu";
    await club.apply(club.preview(text));
    const hosts = ["Ivo", "Marcos", "Téo"].map((name) => personNamed(club, name).hostId);
    expect(hosts).toEqual([club.p(2).id, club.p(8).id, personNamed(club, "Tadeu").id]);
    expect(club.changes(club.preview(text))).toEqual([]);

    await club.at("13/05 20:00");
    const membershipId = personNamed(club, "Ivo").id;
    await club.p(1).do("checkIn", { membershipId, checkedIn: true });
    expect(club.db.where("charges", { membershipId, owed: true })).toMatchObject([
      { payerId: club.p(2).id },
    ]);
    await club.apply(club.preview(text.replace("Caio", "Rui")));
    expect(club.db.where("charges", { membershipId, owed: true })).toMatchObject([
      { payerId: club.p(8).id },
    ]);
  });

  it("finds two people in a slot", async () => {
    const club = await quintaWithPastes();
    await club.apply(club.preview("1. ~Caio~ Guga\n2. Otávio (saiu) Vitor\n3. Tadeu e Nuno"));
    expect(club.names("confirmed")).toEqual(["Guga", "Vitor", "Tadeu", "Nuno"]);
    expect(club.names("declined").sort()).toEqual([CAIO, "Otávio"]);
  });

  it("has five of six going beside one cross, unless the admin says that it is a roster", async () => {
    const club = await quintaWithPastes({ players: 8 });
    const text = "1. Beto\n2. Leonardo ❌\n3. Caio\n4. João\n5. Rui\n6. Marcos";
    expect(club.changes(club.preview(text, { isRoster: true }))).toEqual([`${LEO} none>declined`]);
    await club.apply(club.preview(text));
    expect(club.names("confirmed")).toHaveLength(5);
  });

  it("does what the admin says that a heading means", async () => {
    const club = await quintaWithPastes();
    const text = "1. Beto\nMolecada:\n1. Caio";
    expect(club.preview(text).headings).toEqual([
      { text: "Molecada", meaning: null, names: ["Caio"] },
    ]);
    await club.apply(club.preview(text, { meanings: new Map([["Molecada", "out"]]) }));
    expect(club.names("declined")).toEqual([CAIO]);
  });

  it.each([0, 2])("puts a member with a glove in goal, with %i keeper places", async (places) => {
    const club = await quintaWithPastes({ players: 8, group: { keeperPlaces: places } });
    await club.apply(club.preview("1. Beto\n2. Paredes 🧤"));
    expect(club.attendance(club.p(7).id)).toMatchObject({ status: "confirmed", inGoal: true });
    expect(club.db.get("memberships", club.p(7).id).position).toBe("MID");
    expect(club.changes(club.preview(club.share()))).toEqual([]);
  });

  it("is shared with no signal as it will be, and says that it is unsent", async () => {
    const club = await quintaWithPastes({ group: { capacity: 2 } });
    const phone = await club.p(1).phone();
    const [{ command, input }] = club.opsOf(club.preview("1. Tadeu\n2. Caio\n3. Nuno"));
    phone.tap(command, input);
    phone.tap("answer", { going: true });
    const offline = club.share("pt", { ...club.sight, db: phone.rows });
    expect(offline).toContain(`(2/2)\n1. Tadeu\n2. ${CAIO}\n\n⏳ *Lista de espera* (2)\n1. Nuno`);
    await phone.sync();
    expect(offline.replace(/🕗 .*ainda não enviada.*\n\n/, "")).toBe(club.share());
    expect(offline).not.toBe(club.share());
  });

  it("ends as its preview said, and then changes nothing", async () => {
    const names = ["Beto", "Caio", "Leonardo", "João", "Rui", "Marcos", "Tadeu", "Nuno"];
    const list = fc
      .tuple(fc.shuffledSubarray(names), fc.infiniteStream(fc.nat(7)))
      .map(([people, dice]) => {
        const headings = ["Espera", "Goleiros", "Fora", "Linha"];
        return people.map((name) => `${headings[dice.next().value] ?? ""}\n- ${name}`).join("\n");
      });
    const group = fc.record({
      capacity: fc.integer({ min: 2, max: 5 }),
      keeperPlaces: fc.constantFrom(0, 1),
      placeRule: fc.constantFrom("firstCome", "monthlyFirst", "monthlyIn"),
    });
    await fc.assert(
      fc.asyncProperty(group, list, list, async (rules, ...texts) => {
        const club = await quintaWithPastes({ players: 8, group: rules });
        for (const text of texts) {
          const preview = club.preview(text);
          const { differences } = club.plan(preview, "all");
          await club.apply(preview, "all");
          for (const { person, line, to } of differences) {
            const { id } = person ?? personNamed(club, preview.entries[line].name);
            const status = { going: "confirmed", waiting: "waitlist" }[to] ?? to;
            expect(club.attendance(id)?.status ?? "none").toBe(status);
          }
          expect(club.changes(club.preview(text))).toEqual([]);
          expect(club.changes(club.preview(club.share()))).toEqual([]);
        }
      }),
      { seed: 16, numRuns: 40 },
    );
  });
});

describe("the keepers in the shared list", () => {
  it("have their own section and waitlist", async () => {
    const club = await quintaWithPastes({ group: { capacity: 2, keeperPlaces: 1 } });
    await club.apply(club.preview("Goleiros\n1. Luvas\n2. Dida\nLinha\n1. Beto\n2. Caio\n3. Téo"));
    expect(club.share().split("\n\n").slice(1, -1)).toEqual([
      `✅ *Confirmados* (2/2)\n1. Beto\n2. ${CAIO}`,
      "🧤 *Goleiros* (1/1)\n1. Luvas",
      "⏳ *Lista de espera* (1)\n1. Téo",
      "⏳ *Goleiros na espera* (1)\n1. Dida",
    ]);
    for (const language of ["pt", "en"]) {
      expect(club.changes(club.preview(club.share(language)))).toEqual([]);
    }
  });
});

describe("pasted headings", () => {
  const TEXT =
    "Mensalistas\nTadeu\nBinho\n\nAvulsos\nNuno\n\nGoleiros (isentos)\nLuvas\n\nConvidados\nIvo (Tadeu)";
  const PEOPLE = ["Binho monthly", "Luvas exempt GK", "Nuno daily", "Tadeu monthly"];

  it("say how new members pay and who keeps goal, and make no member of a guest", async () => {
    const club = await quintaWithPastes();
    await club.apply(club.previewNames(TEXT));
    expect(nameOnly(club)).toEqual(PEOPLE);
    expect(club.changes(club.previewNames(TEXT))).toEqual([]);
  });

  it("do the same in a game's list, where a guest has a place and a host", async () => {
    const club = await quintaWithPastes();
    await club.apply(club.preview(TEXT));
    expect(nameOnly(club)).toEqual(PEOPLE);
    const hostId = personNamed(club, "Tadeu").id;
    expect(personNamed(club, "Ivo")).toMatchObject({ kind: "guest", hostId });
  });

  it("change those already in the group, but ask before making anyone daily", async () => {
    const club = await quintaWithPastes();
    await club.apply(club.previewNames("Tadeu\nLuvas"));
    const preview = club.previewNames("Mensalistas: Tadeu\nAvulsos: Caio\nGoleiros: Luvas");
    expect(club.changes(preview)).toEqual([
      "Tadeu monthly",
      `${CAIO} daily?losesStanding`,
      "Luvas keeper",
    ]);
    await club.apply(preview);
    expect(nameOnly(club)).toEqual(["Luvas daily GK", "Tadeu monthly"]);
    expect(personNamed(club, CAIO).billing).toBe("monthly");
  });

  it("make nobody monthly for a co-admin", async () => {
    const club = await quintaWithPastes();
    const [{ command, input }] = club.opsOf(club.previewNames("Mensalistas: Tadeu"));
    await club.p(2).do(command, input);
    expect(nameOnly(club)).toEqual(["Tadeu daily"]);
  });
});
