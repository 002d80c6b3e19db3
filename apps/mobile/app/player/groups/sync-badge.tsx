// PLACEHOLDER: its owner replaces this file.
export const SyncBadge: (props: { dark?: boolean }) => React.ReactNode = () => null;
