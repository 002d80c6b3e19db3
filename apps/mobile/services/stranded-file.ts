import { create } from "zustand";

export interface StrandedFile {
  name: string;
  dataUrl: string;
}

/** A file that this browser can neither share nor save, and that the person is offered a link to. */
export const useStrandedFile = create<{ file: StrandedFile | null }>(() => ({ file: null }));
