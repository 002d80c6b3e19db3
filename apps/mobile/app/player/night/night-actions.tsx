// PLACEHOLDER: its owner replaces this file.
export const NightActions: (props: {
  groupId: string;
  sessionId: string;
}) => React.ReactNode = () => null;
