// PLACEHOLDER: its owner replaces this file.
export const NoticeWatcher: (props: object) => React.ReactNode = () => null;
