import {
  GRAVITY,
  type SensorSample,
  scale,
  toRadians,
  type Vector3,
} from "@devotional/qiblih";
import {
  Accelerometer,
  DeviceMotion,
  Gyroscope,
  Magnetometer,
} from "expo-sensors";
import { Platform } from "react-native";
import { listenToScreenAngle } from "./screen-angle";

/** Android passes a sample only if more than this has gone by, so 20 would halve a 50 Hz sensor. */
const INTERVAL_MS = 16;
/** Slower phones deliver five samples a second; anything older is from a sensor that stopped. */
const STALE_SECONDS = 0.5;
const MISSING: Vector3 = [0, 0, 0];

interface Timed {
  t: number;
  vector: Vector3;
}

const timed = (
  event: { x: number; y: number; z: number; timestamp: number },
  factor = 1
): Timed => ({
  t: event.timestamp,
  vector: scale([event.x, event.y, event.z], factor),
});

function listenToTurning(onRate: (rate: Timed) => void) {
  if (Platform.OS !== "ios") {
    Gyroscope.setUpdateInterval(INTERVAL_MS);
    return Gyroscope.addListener((event) => onRate(timed(event)));
  }
  // An iPhone's Gyroscope is raw, with a bias of up to several degrees a second.
  // DeviceMotion has that removed, and gives degrees about z, y and x.
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  return DeviceMotion.addListener(({ rotationRate }) => {
    if (rotationRate) {
      const { alpha: z, beta: y, gamma: x, timestamp } = rotationRate;
      onRate(timed({ x, y, z, timestamp }, toRadians(1)));
    }
  });
}

/**
 * Joins the phone's three sensors into samples in the filter's signs and units. Listening
 * needs no permission, and a sensor that the phone lacks simply stays silent.
 */
export function listenToSamples(
  onSample: (sample: SensorSample) => void
): () => void {
  // Both report in g, but an iPhone lying face up says −1 where Android says +1.
  const upward = Platform.OS === "ios" ? -GRAVITY : GRAVITY;
  let field: Timed | undefined;
  let rate: Timed | undefined;
  let screenAngle = 0;

  Accelerometer.setUpdateInterval(INTERVAL_MS);
  Magnetometer.setUpdateInterval(INTERVAL_MS);
  const subscriptions = [
    Magnetometer.addListener((event) => {
      field = timed(event);
    }),
    listenToTurning((latest) => {
      rate = latest;
    }),
    listenToScreenAngle((latest) => {
      screenAngle = latest;
    }),
    // The accelerometer sets the pace, since many magnetometers are slower.
    Accelerometer.addListener((event) => {
      const { t, vector: accel } = timed(event, upward);
      const fresh = (last?: Timed) =>
        last && t - last.t < STALE_SECONDS ? last.vector : undefined;
      if (field) {
        const mag = fresh(field) ?? MISSING;
        onSample({ t, accel, mag, gyro: fresh(rate), screenAngle });
      }
    }),
  ];
  return () => {
    for (const subscription of subscriptions) {
      subscription.remove();
    }
  };
}
