// PLACEHOLDER: its owner replaces this file.
export const DebtAction: (props: {
  groupId: string;
  sessionId: string;
  membershipId: string;
}) => React.ReactNode = () => null;
