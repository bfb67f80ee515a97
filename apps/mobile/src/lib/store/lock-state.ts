import type { PromptResult } from "@/lib/device/lock-device";

export type Presence = "active" | "inactive" | "background";

export interface LockState {
  /** How the journal came to be open, or null while it is shut. */
  openedBy: Exclude<PromptResult, "refused"> | null;
  /** When a prompt passed with the app out of sight, in milliseconds. */
  passedUnseenAt: number | null;
  presence: Presence;
  prompting: boolean;
  /** The secure store's flag. One that cannot be read counts as on. */
  secureFlag: "unread" | "on" | "off";
}

export type LockEvent =
  | { type: "flag"; isOn: boolean }
  | { type: "presence"; presence: Presence; at: number }
  | { type: "prompt-opened" }
  | { type: "prompt-closed"; result: PromptResult; at: number }
  | { type: "shut" };

export const SHUT: LockState = {
  secureFlag: "unread",
  openedBy: null,
  passedUnseenAt: null,
  presence: "active",
  prompting: false,
};

/**
 * Android's passcode screen puts the app in the background, and answers just
 * before it returns. A longer absence means that the user left.
 */
const RETURN_WITHIN_MS = 3000;

function onPresence(
  state: LockState,
  presence: Presence,
  at: number
): LockState {
  const left = presence === "background" && !state.prompting;
  const stayedAway =
    state.passedUnseenAt !== null &&
    Math.abs(at - state.passedUnseenAt) > RETURN_WITHIN_MS;
  const openedBy = left || stayedAway ? null : state.openedBy;
  return { ...state, presence, openedBy, passedUnseenAt: null };
}

export function nextLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case "flag":
      return { ...state, secureFlag: event.isOn ? "on" : "off" };
    case "presence":
      return onPresence(state, event.presence, event.at);
    case "prompt-opened":
      return { ...state, prompting: true, openedBy: null };
    case "prompt-closed":
      return {
        ...state,
        prompting: false,
        openedBy: event.result === "refused" ? null : event.result,
        passedUnseenAt: state.presence === "background" ? event.at : null,
      };
    default:
      return { ...state, openedBy: null };
  }
}

export interface LockView {
  /** "covered" keeps the screen's state, under something opaque. */
  access: "checking" | "locked" | "covered" | "open";
  isOn: boolean;
  /** The lock is on, but the phone's passcode has since been removed. */
  lacksPasscode: boolean;
}

/** The lock is on if either of its two flags says so. */
export function viewOf(state: LockState, settingsFlag: boolean): LockView {
  const isOn = settingsFlag || state.secureFlag === "on";
  const lacksPasscode = isOn && state.openedBy === "no-passcode";
  return { isOn, lacksPasscode, access: accessOf(state, isOn) };
}

function accessOf(state: LockState, isOn: boolean): LockView["access"] {
  if (!isOn) {
    return state.secureFlag === "unread" ? "checking" : "open";
  }
  if (state.openedBy === null) {
    return "locked";
  }
  return state.presence === "active" ? "open" : "covered";
}
