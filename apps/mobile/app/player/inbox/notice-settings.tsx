// PLACEHOLDER: its owner replaces this file.
export const NoticeSettings: (props: object) => React.ReactNode = () => null;
