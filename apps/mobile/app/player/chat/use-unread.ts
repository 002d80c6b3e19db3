// PLACEHOLDER: its owner replaces this file. A group's channel is its id; an invite's is the invite's id.
export const useUnreadMessages: (channelId: string) => number = () => 0;
