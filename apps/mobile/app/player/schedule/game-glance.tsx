// PLACEHOLDER: its owner replaces this file.
export const GameGlance: (props: {
  groupId: string;
  sessionId: string;
  dark?: boolean;
}) => React.ReactNode = () => null;
