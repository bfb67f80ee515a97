/** Arabic and Persian digits. */
export const EASTERN_DIGIT = /[٠-٩۰-۹]/g;

/** Both runs begin at a multiple of 16. */
export const toWesternDigit = (digit: string): string =>
  String(digit.charCodeAt(0) % 16);
