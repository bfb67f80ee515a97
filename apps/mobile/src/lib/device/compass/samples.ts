import {
  GRAVITY,
  type SensorSample,
  scale,
  toRadians,
  type Vector3,
} from "@devotional/qiblih";
import { requireOptionalNativeModule } from "expo";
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

type OnSample = (sample: SensorSample) => void;

/** `modules/compass-motion`, which passes on Core Motion's g, µT, rad/s and seconds. */
interface CompassMotion {
  addListener: (
    name: "sample",
    listener: (event: {
      acceleration: Vector3;
      magneticField: Vector3;
      rotationRate: Vector3;
      timestamp: number;
    }) => void
  ) => { remove: () => void };
}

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

function listenToRotationRate(onRate: (rate: Timed) => void) {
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

function listenToExpoSensors(onSample: OnSample) {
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
    listenToRotationRate((latest) => {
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
      if (field !== undefined) {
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

/**
 * Gives the phone's three sensors as samples in the filter's signs and units. Listening
 * needs no permission, and a sensor that the phone lacks simply stays silent.
 */
export function listenToSamples(onSample: OnSample): () => void {
  // Absent on Android and in Expo Go.
  const motion = requireOptionalNativeModule<CompassMotion>("CompassMotion");
  if (!motion) {
    return listenToExpoSensors(onSample);
  }
  const subscription = motion.addListener("sample", (event) =>
    onSample({
      t: event.timestamp,
      accel: scale(event.acceleration, -GRAVITY),
      mag: event.magneticField,
      gyro: event.rotationRate,
    })
  );
  return () => subscription.remove();
}
