// PLACEHOLDER: its owner replaces this file.
export const GameKeepers: (props: { groupId: string; sessionId: string }) => React.ReactNode = () =>
  null;
