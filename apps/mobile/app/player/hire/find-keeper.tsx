// PLACEHOLDER: its owner replaces this file.
export const FindKeeperScreen: (props: {
  route: { params: { groupId: string; sessionId: string } };
}) => React.ReactNode = () => null;
