import { useKeepAwake } from "expo-keep-awake";

export const useScreenAwake = () => useKeepAwake(undefined, { suppressDeactivateWarnings: true });
