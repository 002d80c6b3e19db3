/** Null where only the person can update the app, in the store that they got it from. */
export const updateApp: ((how: { asked: boolean }) => void) | null = null;
