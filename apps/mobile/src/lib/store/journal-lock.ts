import { atom } from "jotai";
import { AppState, type AppStateStatus } from "react-native";
import { now } from "@/lib/device/clock";
import { lockDevice } from "@/lib/device/lock";
import {
  type LockEvent,
  nextLockState,
  SHUT,
  viewOf,
} from "@/lib/journal/lock-state";
import { settingsAtom } from "./user-data";

const stateAtom = atom(SHUT);

export const lockAtom = atom(
  (get) => viewOf(get(stateAtom), get(settingsAtom).journalLock),
  (get, set, event: LockEvent) =>
    set(stateAtom, nextLockState(get(stateAtom), event))
);

// The app is watched for as long as a screen uses the lock. With none left,
// backgrounding would go unseen, so the lock shuts.
lockAtom.onMount = (send) => {
  const onChange = (status: AppStateStatus) =>
    send({
      type: "presence",
      presence:
        status === "background" || status === "inactive" ? status : "active",
      at: now().getTime(),
    });
  onChange(AppState.currentState);
  const subscription = AppState.addEventListener("change", onChange);
  lockDevice.readFlag().then((isOn) => send({ type: "flag", isOn }));
  send({ type: "shut" });
  return () => {
    subscription.remove();
    send({ type: "shut" });
  };
};

const untilInFront = () =>
  new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") {
        subscription.remove();
        resolve();
      }
    });
  });

/** Shows the system's prompt, unless one is already up. */
export const promptAtom = atom(null, async (get, set, reason: string) => {
  if (get(stateAtom).prompting) {
    return "refused";
  }
  set(lockAtom, { type: "prompt-opened" });
  // Android never answers a prompt asked for from the background, nor any after it.
  if (AppState.currentState === "background") {
    await untilInFront();
  }
  const result = await lockDevice.prompt(reason);
  set(lockAtom, { type: "prompt-closed", result, at: now().getTime() });
  return result;
});

/** Resolves to whether the journal may be read or changed, prompting if it is locked. */
export const unlockAtom = atom(null, async (get, set): Promise<boolean> => {
  if (get(lockAtom).access === "checking") {
    set(lockAtom, { type: "flag", isOn: await lockDevice.readFlag() });
  }
  return (
    get(lockAtom).access !== "locked" ||
    (await set(promptAtom, "Unlock your journal")) !== "refused"
  );
});

export const writeSecureFlagAtom = atom(
  null,
  async (_get, set, isOn: boolean) => {
    await lockDevice.writeFlag(isOn);
    set(lockAtom, { type: "flag", isOn });
  }
);
