// PLACEHOLDER: its owner replaces this file.
export const ScheduleScreen: (props: {
  route: { params: { groupId: string; sessionId?: string } };
}) => React.ReactNode = () => null;
