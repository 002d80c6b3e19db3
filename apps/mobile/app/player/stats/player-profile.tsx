// PLACEHOLDER: its owner replaces this file.
export const PlayerProfileScreen: (props: {
  route: { params: { groupId: string; membershipId: string } };
}) => React.ReactNode = () => null;
