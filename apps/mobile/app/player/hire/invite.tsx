// PLACEHOLDER: its owner replaces this file.
export const InviteScreen: (props: {
  route: { params: { inviteId: string } };
}) => React.ReactNode = () => null;
