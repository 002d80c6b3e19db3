export { inOrder } from "./places";
export { attendanceIdOf } from "./rows";
export type { Attendance, AttendanceStatus } from "./rows";
