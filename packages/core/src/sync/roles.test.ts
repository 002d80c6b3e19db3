import fc from "fast-check";
import { expect, it } from "vitest";
import { groupIdOf, membershipIdOf } from "../people";
import { commands } from "../rulebook";
import { Dice, memoryBackend, Person, PLAYS, QUINTA_FC, simulate } from "../testing";
import { runStep, stepOf } from "./step";
import { scopesOfChange } from "./versions";

const ROLES = ["stranger", "former", "player", "coadmin", "owner"];

/** The lowest role that may ever send each command. "keeper" is the invite's own keeper. */
const WHO_MAY = {
  owner: `addDay endDay editGroup archiveGroup setRole setBilling offerGroup waiveCharge chargeMonth deleteExpense
    deleteIncome editBooks`,
  coadmin: `replaceInviteLink setRating removeMember allowBack
    cancelGame restoreGame changeGame changeFollowing addGame takeBreak endBreak wakeGroup
    checkInMany nudgeSilent addNameOnlyMembers renamePerson setPosition linkPerson applyPastedList
    setHost moveUpWaitlist swapPlaces
    setListLinks replaceListLink makeAnswerLink makePayLink endPayLinks freeName
    markPaid settleSecondMark undoPayments confirmPixCard rejectPixCard addExpense
    takeAdvance payBack addCharges chargeFine cancelCharges stopRepeating addIncome
    favourKeeper inviteKeepers cancelInvite completeBooking reportNoShow claimKeeperPayment
    offerWeeklyBooking endWeeklyBooking settleKeeperMonth acceptCounterOffer upholdNoShow shareWhatsApp
    proposeWeeklyPrice answerWeeklyPrice
    hideWhatsApp takeBackKeeperClaim concedeDispute confirmKeeperRefund rateKeeper blockOtherSide unblockOtherSide
    openCall closeCall acceptOffer declineOffer
    confirmDraw startMatch setMatchClock setAddedTime recordGoal recordAssist undoEvent
    setWentHome callOffMatch borrowPlayer strikeEvent correctGoal
    judgeTwinGoal judgeRivalMatch takeOverScore endMatch endNight`,
  player: `leaveGroup answerGroupOffer openGroup playInGoal answer checkIn addGuest seeGame markAway cancelAway
    takeOverName giveNameBack sendMessage deleteMessage readChat`,
  former: `postPixCard claimPixCard`,
  keeper: `acceptInvite declineInvite acceptChange refuseChange withdrawBooking contestNoShow
    confirmKeeperPayment disputeKeeperPayment waiveKeeperPayment replyToRating counterOffer
    chaseKeeperPayment`,
  /** Whoever has the link, which the input names. */
  bearer: `takeCall offerOnCall askKeeper`,
  /** These act on the sender's own account, and on nobody else's rows. */
  anyone: `saveProfile editProfile createGroup joinGroup grantPro saveKeeperProfile editKeeperProfile
    setKeeperPage withdrawOffer addOutsideBooking editOutsideBooking markOutsideGame endOutsideBooking
    seeNotices muteReminder setUrgentByContact setRemindersByMail setCalendarKey`,
};

const LOWEST = Object.fromEntries(
  Object.entries(WHO_MAY).flatMap(([role, names]) =>
    names.split(/\s+/).map((name) => [name, role]),
  ),
);

/** What the op would change, or null if it is refused. The rows are left as they were. */
function dryRun({ store: { rows }, clock }, op, userId, phaseBefore = () => {}) {
  const step = stepOf(op, userId);
  phaseBefore(rows);
  const mark = rows.mark;
  const refusal = runStep(step, rows, () => true, { now: clock.now(), guessing: false });
  const changes = rows.changes(mark);
  rows.undo();
  return refusal ? null : changes;
}

/** Takes an op that its sender may send, and has someone in each lower role send it instead. */
function tryEveryRole(backend, outsider, op) {
  const { rows } = backend.store;
  const { input, command } = op;
  const invite = rows.get("invites", input.inviteId ?? input.channelId ?? "");
  const groupId = invite?.groupId ?? input.groupId ?? input.channelId;
  const lowest = LOWEST[command];
  if (lowest === "bearer") {
    const guessed = { ...op, input: { ...input, callId: op.id, pageKey: op.id } };
    expect(dryRun(backend, guessed, outsider.userId), `${command} with no link`).toBeNull();
    return;
  }
  if (lowest === "anyone") {
    const changes = dryRun(backend, op, outsider.userId) ?? [];
    const own = changes.filter(({ table }) =>
      ["users", "notices", "keeperProfiles", "outsideBookings"].includes(table),
    );
    expect(
      own.flatMap(scopesOfChange).filter((scope) => scope !== outsider.userId),
      command,
    ).toEqual([]);
    return;
  }

  const lower = lowest === "keeper" ? ROLES : ROLES.slice(0, ROLES.indexOf(lowest));
  for (const role of lower) {
    const id = membershipIdOf(groupId, outsider.userId);
    const enrol = (db) => {
      if (role === "stranger") return;
      const own = db.get("memberships", outsider.id);
      db.write("memberships", id, {
        ...own,
        id,
        groupId,
        active: role !== "former",
        role: role === "former" ? "player" : role,
      });
    };
    expect(dryRun(backend, op, outsider.userId, enrol), `${command} by ${role}`).toBeNull();
  }

  // The outsider owns a group too, and names it beside this group's games, people and charges.
  const crossed = { ...op, input: { ...input, groupId: outsider.defaults.groupId } };
  const touched = (dryRun(backend, crossed, outsider.userId) ?? []).flatMap(scopesOfChange);
  expect(touched, `${command} across groups`).not.toContain(groupId);
}

async function outsiderOf(backend) {
  const outsider = await Person.signUp(backend, "Outsider");
  const key = backend.newId();
  const groupId = groupIdOf(outsider.userId, key);
  await outsider.do("createGroup", { ...QUINTA_FC, key });
  outsider.defaults = { groupId, membershipId: membershipIdOf(groupId, outsider.userId) };
  return outsider;
}

it("lists every command", () => {
  expect(Object.keys(LOWEST).sort()).toEqual(Object.keys(commands).sort());
});

it.each(Object.keys(PLAYS))(
  "refuses each command of %s to every lower role, and across groups",
  async (focus) => {
    const untried = new Set(Object.keys(PLAYS[focus].moves));
    for (let seed = 1; seed <= 80 && untried.size > 0; seed++) {
      const backend = memoryBackend();
      let outsider;
      async function sync(request) {
        outsider ??= await outsiderOf(backend);
        for (const op of request.ops) {
          if (!dryRun(backend, op, request.userId)) continue;
          tryEveryRole(backend, outsider, op);
          untried.delete(op.command);
        }
        return backend.service.sync(request);
      }
      const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
      const dice = new Dice(() => numbers.next().value);
      await simulate(
        { ...backend, service: { ...backend.service, sync } },
        { focus, turns: 160, dice },
      );
    }
    expect([...untried]).toEqual([]);
  },
  120_000,
);
