// PLACEHOLDER: its owner replaces this file.
export const GroupsScreen: (props: object) => React.ReactNode = () => null;
