// PLACEHOLDER: its owner replaces this file.
export const GameScreen: (props: {
  route: { params: { groupId: string; sessionId: string } };
}) => React.ReactNode = () => null;
