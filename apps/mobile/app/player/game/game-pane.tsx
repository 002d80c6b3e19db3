// PLACEHOLDER: its owner replaces this file.
export const GamePane: (props: { groupId: string; sessionId: string }) => React.ReactNode = () =>
  null;
