// PLACEHOLDER: its owner replaces this file.
export const AnswerButtons: (props: {
  groupId: string;
  sessionId: string;
  dark?: boolean;
}) => React.ReactNode = () => null;
