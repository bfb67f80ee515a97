export type PromptResult = "passed" | "refused" | "no-passcode";

export interface LockDevice {
  /** Never rejects. */
  availability: () => Promise<"available" | "no-passcode" | "browser">;
  /** Keeps the screen out of the app switcher until the result is called. */
  hideFromSwitcher: () => () => void;
  /** Asks for biometrics, falling back to the passcode. Never rejects. */
  prompt: (reason: string) => Promise<PromptResult>;
  /** True if the flag is on or cannot be read. */
  readFlag: () => Promise<boolean>;
  writeFlag: (isOn: boolean) => Promise<void>;
}
