// PLACEHOLDER: its owner replaces this file.
export const AttendanceRecord: (props: {
  groupId: string;
  membershipId: string;
}) => React.ReactNode = () => null;
