/** The present, in epoch milliseconds. The server reads the time from nowhere else. */
export type Clock = () => number;
