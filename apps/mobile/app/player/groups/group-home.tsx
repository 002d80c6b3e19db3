// PLACEHOLDER: its owner replaces this file.
export const GroupHomeScreen: (props: {
  route: { params: { groupId: string; tab?: "game" | "stats" | "finance" | "chat" | "members" } };
}) => React.ReactNode = () => null;
