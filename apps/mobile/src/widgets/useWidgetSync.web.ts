// A browser has no widgets.
export const clearWidgets = (): Promise<void> => Promise.resolve();

export const useWidgetSync = (): void => undefined;
