// PLACEHOLDER: its owner replaces this file.
export const StatsPane: (props: { groupId: string }) => React.ReactNode = () => null;
