export const useAndroidBack: (enabled: boolean, goBack: () => void) => void = () => undefined;
