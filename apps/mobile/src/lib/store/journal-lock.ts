import { atom } from "jotai";
import { AppState, type AppStateStatus } from "react-native";
import { now } from "@/lib/device/clock";
import { lockDevice } from "@/lib/device/lock";
import { type LockEvent, nextLockState, SHUT } from "./lock-state";

const stateAtom = atom(SHUT);

export const lockStateAtom = atom(
  (get) => get(stateAtom),
  (get, set, event: LockEvent) =>
    set(stateAtom, nextLockState(get(stateAtom), event))
);

// The app is watched for as long as a screen uses the lock. With none left,
// backgrounding would go unseen, so the lock shuts.
lockStateAtom.onMount = (send) => {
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
  set(lockStateAtom, { type: "prompt-opened" });
  // Android never answers a prompt asked for from the background, nor any after it.
  if (AppState.currentState === "background") {
    await untilInFront();
  }
  const result = await lockDevice.prompt(reason);
  set(lockStateAtom, { type: "prompt-closed", result, at: now().getTime() });
  return result;
});
