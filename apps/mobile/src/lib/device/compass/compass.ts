import { createHeadingReader } from "@devotional/qiblih";
import { listenToSamples } from "./samples";
import { type CompassDevice, SILENCE_MS } from "./signal";

const CHECK_MS = 250;

export const compass: CompassDevice = {
  unlock: () => Promise.resolve(),

  // Silence is the test for a missing sensor: on iOS `isAvailableAsync` does not prove one.
  watch({ field, onOutage, onReading }) {
    const read = createHeadingReader(field);
    let silentMs = 0;
    const stop = listenToSamples((sample) => {
      silentMs = 0;
      onReading(read(sample));
    });
    const watchdog = setInterval(() => {
      silentMs += CHECK_MS;
      if (silentMs === SILENCE_MS) {
        onOutage("no-sensor");
      }
    }, CHECK_MS);
    return () => {
      clearInterval(watchdog);
      stop();
    };
  },
};
