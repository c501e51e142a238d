/** A phone closes an app without asking it. */
export const useUnloadWarning: (unsaved: boolean) => void = () => undefined;
