/** Only Android draws its widgets with the app's own code. */
export const registerWidgets = (): void => undefined;
