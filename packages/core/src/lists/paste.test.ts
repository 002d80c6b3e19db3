import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { inOrder } from "../attendance/queues";
import { roster } from "../people/access";
import { quintaWithPastes } from "../testing/pastes";
import { personName } from "./name-only";
import { parseAttendanceList } from "./parse";
import { listPathOf } from "./list-link";
import { linkChoicesView } from "./views";

const group = quintaWithPastes;

const who = ({ choice }) => choice?.person?.name ?? choice;

describe("a pasted list", () => {
  it("matches names, nicknames and first names whatever the accents, and asks about the rest", async () => {
    const { preview } = await group();
    const { entries, skipped } = preview(
      "Quinta\n1. BETO\n2. caio\n3. Joao Pedro\n4. Ze\n5. Léo\n6. Tadeu\n7. Ivo (amigo do Beto)\n8. Beto",
    );
    expect(entries.map((line) => [line.standing, who(line), line.candidates.length])).toEqual([
      ["unsure", null, 0],
      ["matched", "Caio Prado", 0],
      ["matched", "João Pedro Sá", 0],
      ["unsure", null, 2],
      ["unsure", null, 1],
      ["new", "nameOnly", 0],
      ["new", "guest", 0],
      ["matched", "Roberto Alves", 0],
    ]);
    expect(skipped).toEqual(["Quinta"]);
  });

  it("frees the absentees' places, confirms in order, the waitlist last, and only once", async () => {
    const club = await group({ group: { capacity: 4 } });
    await club.confirm(club.p(6), club.p(5));
    const text =
      "Espera: Rui\n1. Tadeu\n2. Caio\n3. Ivo (convidado)\n4. Leonardo - dúvida\n5. Binho talvez\nFora\n1. João Pedro";
    await club.apply(club.preview(text), "all");

    expect(club.names("confirmed")).toEqual(["Leonardo Dias", "Tadeu", "Caio Prado", "Ivo"]);
    expect(club.names("waitlist")).toEqual(["Rui"]);
    expect(club.names("declined")).toEqual(["João Pedro Sá"]);
    const nameOnly = roster(club.db, club.groupId).filter(({ kind }) => kind === "nameOnly");
    expect(nameOnly.map(({ name }) => name).sort()).toEqual(["Binho", "Rui", "Tadeu"]);
    expect(club.changes(club.preview(text))).toEqual([]);
  });

  it("remembers who a name was, and needs no question answered twice", async () => {
    const club = await group();
    const text = "1. Careca\n2. Zé\n3. Nuno\n4. Nuno";
    const preview = club.preview(text);
    const { entries, everyone } = preview;
    entries[0].choice = everyone.find(({ person }) => person.id === club.p(2).id);
    entries[1].choice = entries[1].candidates.find(({ person }) => person.name === "José Maria");
    await club.apply(preview);

    const again = club.preview(text);
    expect(again.entries.map(who)).toEqual(["Caio Prado", "José Maria", "Nuno", "Nuno"]);
    expect(club.changes(again)).toEqual([]);
    await club.backend.service.eraseAccount(club.p(2).userId);
    expect(club.db.where("aliases", {})).toEqual([]);
  });

  it("asks before taking a guest for the member of the same name", async () => {
    const { preview } = await group();
    const [line] = preview("1. Beto (convidado do Caio)").entries;
    expect(line).toMatchObject({ standing: "unsure", choice: null });
  });

  it("knows a returning guest by the host in brackets, even with a member's name", async () => {
    const club = await group();
    const [earlier] = club.db.where("sessions", { date: "2027-05-06" });
    const guestId = club.backend.newId();
    const guest = { guestId, name: "Leonardo", hostId: club.p(2).id, checkedIn: true };
    await club.p(1).do("addGuest", { ...guest, sessionId: earlier.id });
    const { entries } = club.preview("1. Leonardo (Caio)\n2. Beto (Alves)");
    expect(entries.map(({ choice }) => choice.person.id)).toEqual([guestId, club.p(1).id]);
  });

  it("takes someone who is listed only as a member's friend for a guest", async () => {
    const club = await group();
    const text = "1. Amigo do Beto\n2. Convidado do Caio\n3. Conv. Leonardo";
    const { entries } = club.preview(text);
    expect(entries.map(who)).toEqual(["guest", "guest", "guest"]);
    await club.apply(club.preview(text));
    expect(club.changes(club.preview(text))).toEqual([]);
  });

  it("brings nobody in twice when two admins accept it", async () => {
    const club = await group();
    const preview = club.preview("1. Tadeu\n2. Nuno\n3. Nuno\n4. Ivo (convidado)");
    for (const admin of club.range(1, 2)) {
      await admin.do("applyPastedList", { people: club.plan(preview).people });
    }
    await club.p(2).do("addNameOnlyMembers", { people: club.plan(preview).people.slice(0, 3) });
    expect(club.names("confirmed")).toEqual(["Tadeu", "Nuno", "Nuno", "Ivo"]);
    expect(roster(club.db, club.groupId)).toHaveLength(9);

    const another = club.preview("1. Tadeu");
    another.entries[0].choice = "nameOnly";
    await club.apply(another);
    expect(roster(club.db, club.groupId)).toHaveLength(10);
  });

  it("gives an absentee's place to nobody who is absent too", async () => {
    const club = await group({ group: { capacity: 2 } });
    await club.confirm(club.p(1), club.p(2), club.p(5));
    await club.apply(club.preview("Fora\n1. Caio\n2. Leonardo"), "all");
    expect(club.names("declined")).toHaveLength(2);
    expect(club.db.where("notices", { kind: "promoted" })).toEqual([]);
  });

  it("is for admins, and passes over someone who has left since the preview", async () => {
    const club = await group();
    const { people } = club.plan(club.preview("1. Leonardo\n2. Caio"));
    expect(await club.p(3).try("applyPastedList", { people })).toBe("not_allowed");
    await club.p(5).do("leaveGroup");
    await club.p(1).do("applyPastedList", { people });
    expect(club.names("confirmed")).toEqual(["Caio Prado"]);
  });
});

describe("the shared list", () => {
  it("is numbered text with the game's link", async () => {
    const club = await group();
    await club.confirm(club.p(1), club.p(3), club.p(4));
    await club.p(1).do("addGuest", {
      guestId: club.backend.newId(),
      name: "Ivo",
      hostId: club.p(1).id,
      position: "GK",
    });
    await club.p(2).do("answer", { going: false });
    expect(club.share("pt").split("\n")).toEqual([
      "🏆 *Quinta FC*",
      "📅 13/05 20:00",
      "📍 Arena Lapa",
      "",
      "✅ *Confirmados* (4/15)",
      "1. Beto",
      "2. Zé (José Lima)",
      "3. Zé (José Maria)",
      "4. Ivo (conv. de Beto) 🧤",
      "",
      "❌ *Não vão* (1)",
      "1. Caio Prado",
      "",
      `🔗 Confirme aqui: https://pelada.example${listPathOf(club.db, club.db.get("groups", club.groupId), club.sessionId)}`,
    ]);
    expect(parseAttendanceList(club.share("en")).entries.map(({ answer }) => answer)).toEqual([
      "in",
      "in",
      "in",
      "in",
      "out",
    ]);
  });

  it("pastes back with no change whatever the names are", async () => {
    const awkward = [
      "Zé",
      "Zé",
      "ze",
      "Zé (1)",
      "Zé 🧤",
      "Pago",
      "Gol",
      "Fora",
      "Goleiros",
      "Rui ❌",
      "~Ivo~",
      "10",
      "🦁",
      "vaga",
      "Espera: A, B",
      "1. Caio",
      "Léo?",
      "- x",
    ];
    const name = fc
      .oneof(
        { weight: 4, arbitrary: fc.constantFrom(...awkward) },
        fc.string({ unit: "grapheme", minLength: 1, maxLength: 8 }),
      )
      .filter((text) => personName.safeParse(text).success);
    const person = fc.record({
      name,
      keeper: fc.boolean(),
      kind: fc.constantFrom("nameOnly", "guest"),
      answer: fc.constantFrom("going", "declined", null),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(person, { minLength: 1, maxLength: 14, size: "max" }),
        fc.constantFrom("pt", "en"),
        fc.constantFrom(0, 2),
        async (people, language, keeperPlaces) => {
          const club = await group({
            players: 3,
            group: { name: "Espera: A, B", venueName: "1. Caio", capacity: 4, keeperPlaces },
          });
          await club.p(1).do("applyPastedList", {
            people: people.map((each) => ({ ...each, id: club.backend.newId() })),
          });
          const preview = club.preview(club.share(language));
          const onList = ["confirmed", "waitlist", "declined"].flatMap((status) =>
            inOrder(club.db, club.sessionId, status),
          );
          expect(preview.entries.map(({ choice }) => choice.person.id).sort()).toEqual(
            onList.map((a) => a.membershipId).sort(),
          );
          expect(club.changes(preview)).toEqual([]);
        },
      ),
      { seed: 4, numRuns: 80 },
    );
  });
});

describe("linking", () => {
  async function withLeo() {
    const club = await group();
    const id = club.backend.newId();
    await club.p(1).do("addNameOnlyMembers", { people: [{ id, name: "Léo", keeper: false }] });
    return { ...club, leo: { membershipId: id, memberId: club.p(5).id } };
  }

  it("moves the place, billing and rating to the account, which lists can still call by the old name", async () => {
    const club = await withLeo();
    await club.p(1).do("setBilling", { membershipId: club.p(5).id, billing: "daily" });
    await club.p(1).do("setBilling", { ...club.leo, billing: "monthly" });
    await club.p(1).do("setRating", { ...club.leo, rating: 4.5 });
    await club.p(1).do("answer", { ...club.leo, going: true });
    const [likeliest] = linkChoicesView(club.sight, club.groupId, club.leo.membershipId).choices;
    expect(likeliest.person.name).toBe("Leonardo Dias");

    await club.p(2).do("linkPerson", club.leo);
    expect(club.db.get("memberships", club.p(5).id)).toMatchObject({
      billing: "monthly",
      rating: 4.5,
    });
    expect(roster(club.db, club.groupId)).toHaveLength(6);
    expect(club.names("confirmed")).toEqual(["Leonardo Dias"]);
    expect(club.preview("1. Léo").entries.map(who)).toEqual(["Leonardo Dias"]);

    await club.backend.service.eraseAccount(club.p(5).userId);
    expect(club.db.get("memberships", club.leo.membershipId).name).toBeNull();
  });

  it("is for admins, once, and never joins two accounts or renames one", async () => {
    const { p, leo } = await withLeo();
    expect(await p(3).try("linkPerson", leo)).toBe("not_allowed");
    expect(await p(1).try("linkPerson", { ...leo, membershipId: p(3).id })).toBe("not_allowed");
    expect(await p(1).try("renamePerson", { membershipId: p(3).id, name: "X" })).toBe(
      "not_allowed",
    );
    await p(1).do("linkPerson", leo);
    await p(2).do("linkPerson", leo);
    expect(await p(2).try("linkPerson", { ...leo, memberId: p(3).id })).toBe("already_linked");
  });
});
