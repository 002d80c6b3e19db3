export { AWAY_WITHIN_DAYS } from "./away";
export * from "./check-in-views";
export { guestName } from "./guests";
export { keepersComing } from "./hired";
export {
  absencesView,
  displacedBy,
  guestChoicesView,
  guestsView,
  listView,
  logView,
  mayAnswerFor,
  newsView,
  ownAnswerView,
  wouldLoseTurnView,
  wouldWaitView,
} from "./list-views";
export type { GameList, Listed, OwnAnswer } from "./list-views";
export { inOrder } from "./queues";
export { recordView } from "./record";
export { foreseenReminders } from "./reminders";
export type { ForeseenReminder } from "./reminders";
export { attendanceIdOf, LOG_ACTS } from "./rows";
export type { Attendance, AttendanceStatus } from "./rows";
