import { Platform } from "react-native";

const G = 9.806_65;
const DEGREES = 180 / Math.PI;

function createSensor() {
  const listeners = new Set();
  return {
    listeners,
    setUpdateInterval: () => undefined,
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(event) {
      for (const listener of listeners) {
        listener(event);
      }
    },
  };
}

// A stand-in for expo-sensors, after its Swift and Kotlin sources.
export const Accelerometer = createSensor();
export const DeviceMotion = createSensor();
export const Gyroscope = createSensor();
export const Magnetometer = createSensor();

// The same for modules/compass-motion.
const motionEvents = createSensor();
export const CompassMotion = {
  addListener: (_name, listener) => motionEvents.addListener(listener),
};

export const listenerCount = () =>
  [Accelerometer, DeviceMotion, Gyroscope, Magnetometer, motionEvents].reduce(
    (count, sensor) => count + sensor.listeners.size,
    0
  );

/** Reports a sample as this platform would, in its own signs, units and axis names. */
export function emitSample({ t: timestamp, accel, mag, gyro }) {
  const isIos = Platform.OS === "ios";
  const event = ([x, y, z], by = 1, plus = 0) => ({
    x: x * by + plus,
    y: y * by + plus,
    z: z * by + plus,
    timestamp,
  });
  motionEvents.emit({
    acceleration: accel.map((part) => -part / G),
    magneticField: mag,
    rotationRate: gyro,
    timestamp,
  });
  if (mag) {
    Magnetometer.emit(event(mag));
  }
  if (gyro) {
    // An iPhone's is raw, and one that was recorded was out by 0.1 rad/s.
    Gyroscope.emit(event(gyro, 1, isIos ? 0.1 : 0));
    const { x, y, z } = event(gyro, DEGREES);
    const [alpha, beta, gamma] = isIos ? [z, y, x] : [x, y, z];
    DeviceMotion.emit({
      orientation: 0,
      rotationRate: { alpha, beta, gamma, timestamp },
    });
  }
  Accelerometer.emit(event(accel, (isIos ? -1 : 1) / G));
}
