// PLACEHOLDER: its owner replaces this file.
export const useUnreadNotices = (): number => 0;
