// PLACEHOLDER: its owner replaces this file.
export const LinkPerson: (props: {
  groupId: string;
  membershipId: string;
}) => React.ReactNode = () => null;
