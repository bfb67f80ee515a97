/** A browser has no widgets. */
export const WidgetSync = () => null;
