import { describe, expect, it } from "vitest";
import { listSecretOf } from "../lists/list-link";
import { takeoversView, whoAreYouView } from "../lists/views";
import { roster } from "../people/access";
import { quintaWithPastes } from "../testing/pastes";
import { answerErrand } from "./answering";

/** Tadeu is a pasted name with the first of two places and a debt. Tadeu Reis then joins. */
async function withNewcomer(group = {}) {
  const club = await quintaWithPastes({ players: 2, group: { capacity: 2, ...group } });
  const text = "Mensalistas\n1. Tadeu\n2. Beto\nAvulsos\n1. Nuno";
  await club.apply(club.preview(text));
  const name = { membershipId: club.db.where("memberships", { name: "Tadeu" })[0].id };
  await club.p(1).do("chargeMonth", { ...name, period: "2027-05" });
  await club.at("11/05 10:00");
  const tadeu = await club.admit(await club.stranger("Tadeu Reis"));
  await club.at("11/05 10:05");
  return {
    ...{ ...club, text, name, tadeu },
    link: () => club.p(2).do("linkPerson", { ...name, memberId: tadeu.id }),
    billing: () => club.db.get("memberships", tadeu.id).billing,
    debtsSeen: async () => (await tadeu.phone()).rows.where("charges", {}).length,
    asked: async (who) =>
      whoAreYouView(
        { ...club.sight, db: (await who.phone()).rows, userId: who.userId },
        club.groupId,
      ),
  };
}

describe("Você é um destes?", () => {
  it("is asked of a newcomer, likeliest name first, and of nobody who was there before", async () => {
    const club = await withNewcomer();
    const { choices } = await club.asked(club.tadeu);
    expect(choices.map(({ person }) => person.name)).toEqual(["Tadeu", "Nuno"]);
    await club.p(1).do("setRole", { membershipId: club.p(2).id, role: "player" });
    expect(await club.asked(club.p(2))).toBeNull();
    expect(await club.p(2).try("takeOverName", club.name)).toBe("name_not_free");
  });

  it("gives the place and standing at once, and the money once an admin confirms", async () => {
    const club = await withNewcomer();
    await club.confirm(club.tadeu);
    await club.tadeu.do("takeOverName", club.name);
    expect(club.names("confirmed")).toEqual(["Tadeu Reis", "Roberto Alves"]);
    expect(club.names("waitlist")).toEqual(["Nuno"]);
    expect(roster(club.db, club.groupId)).toHaveLength(4);
    expect([club.billing(), await club.debtsSeen()]).toEqual(["monthly", 0]);
    expect(club.changes(club.preview(club.text))).toEqual([]);
    expect(club.db.where("notices", { kind: "name_taken_over" })).toHaveLength(2);

    await club.link();
    expect(await club.debtsSeen()).toBe(1);
    expect(club.names("confirmed")).toEqual(["Tadeu Reis", "Roberto Alves"]);
    expect(takeoversView(club.sight, club.groupId)).toEqual([]);
    expect(await club.asked(club.tadeu)).toBeNull();
    expect(await club.tadeu.try("giveNameBack", club.name)).toBe("already_linked");
  });

  it.each(["firstCome", "monthlyIn"])(
    "is undone by them or an admin, under %s",
    async (placeRule) => {
      const club = await withNewcomer({ placeRule });
      const before = club.names("confirmed");
      for (const who of [club.tadeu, club.p(2)]) {
        await club.tadeu.do("takeOverName", club.name);
        await who.do("giveNameBack", club.name);
        expect(club.names("confirmed")).toEqual(before);
        expect([club.attendance(club.tadeu.id).status, club.billing()]).toEqual(["none", "daily"]);
      }
      expect(club.db.where("notices", { kind: "name_denied" })).toHaveLength(1);
    },
  );

  it("leaves someone who said yes waiting when it is undone", async () => {
    const club = await withNewcomer();
    await club.tadeu.do("takeOverName", club.name);
    await club.confirm(club.tadeu);
    await club.p(1).do("giveNameBack", club.name);
    expect(club.names("confirmed")).toEqual(["Tadeu", "Roberto Alves"]);
    expect(club.names("waitlist")).toEqual(["Nuno", "Tadeu Reis"]);
  });

  it("gives a name to one person, and back if they leave", async () => {
    const club = await withNewcomer();
    const other = await club.admit(await club.stranger("Tadeu Lima"));
    await club.tadeu.do("takeOverName", club.name);
    expect(await other.try("takeOverName", club.name)).toBe("name_not_free");
    expect(await other.try("giveNameBack", club.name)).toBe("not_allowed");
    await club.tadeu.do("leaveGroup");
    expect(club.names("confirmed")).toEqual(["Tadeu", "Roberto Alves"]);
    await other.do("takeOverName", club.name);
  });

  it("only asks an admin about a name that a browser answers for", async () => {
    const club = await withNewcomer();
    const { db, backend, groupId, sessionId } = club;
    const secret = listSecretOf(db, db.get("groups", groupId), sessionId);
    const caller = { by: "list", secret, userId: null, browser: "a made-up browser" };
    const given = {
      going: true,
      revision: 0,
      sawPromotion: false,
      as: { id: club.name.membershipId },
    };
    await backend.service.attempt(
      await backend.service.look((rows, now) => answerErrand(rows, now, caller, given)),
    );
    await club.tadeu.do("takeOverName", club.name);
    expect([club.names("confirmed")[0], club.billing()]).toEqual(["Tadeu", "daily"]);
    await club.link();
    expect([club.names("confirmed")[0], club.billing()]).toEqual(["Tadeu Reis", "monthly"]);
  });

  it("only asks an admin about a name that was sent a personal link", async () => {
    const club = await withNewcomer();
    await club.p(1).do("makeAnswerLink", { ...club.name, key: club.backend.newId() });
    await club.tadeu.do("takeOverName", club.name);
    expect([club.names("confirmed")[0], club.billing()]).toEqual(["Tadeu", "daily"]);
  });

  it.each(["taken over", "linked"])("keeps their own no when the name is %s", async (way) => {
    const club = await withNewcomer();
    await club.tadeu.do("answer", { going: false });
    await club.at("11/05 11:00");
    await club.p(1).do("answer", { ...club.name, going: true });
    if (way === "taken over") await club.tadeu.do("takeOverName", club.name);
    await club.link();
    expect(club.names("declined")).toEqual(["Tadeu Reis"]);
    expect(club.names("confirmed")).toEqual(["Roberto Alves", "Nuno"]);
  });

  it("keeps their own yes over an admin's no for the name", async () => {
    const club = await withNewcomer();
    await club.confirm(club.tadeu);
    await club.at("11/05 11:00");
    await club.p(1).do("answer", { ...club.name, going: false });
    await club.link();
    expect(club.names("waitlist")).toEqual(["Tadeu Reis"]);
  });
});
