// PLACEHOLDER: its owner replaces this file.
export const AddToCalendar: (props: {
  groupId: string;
  sessionId: string;
}) => React.ReactNode = () => null;
