import type * as Phone from "./shared-files";

/** A browser hands its files over from memory, and keeps none. */
export const forgetSharedFiles: typeof Phone.forgetSharedFiles = () => undefined;
