import { Account, createDevice } from "./account";

/** All that is past sign-in. A phone has it at hand; a browser downloads it apart. */
export const loadAccountPart = () => Promise.resolve({ Account, createDevice });
