/** A browser has no widgets. */
export const useWidgetSync = (): void => undefined;
