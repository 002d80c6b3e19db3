// PLACEHOLDER: its owner replaces this file.
export const KeeperTabs: (props: object) => React.ReactNode = () => null;
