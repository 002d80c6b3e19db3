/** A page has no bar to colour, and sign-in downloads without the navigator that the phone's asks. */
export const StatusBar = () => null;
