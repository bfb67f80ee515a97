import { toBearing } from "../angles";
import { type EarthField, isTooWeak } from "../earth-field";
import { attitudeFrom, pointing } from "./attitude";
import type { Doubt, Reading } from "./reading";
import type { Step, Tracked, Tracker } from "./tracker";
import { direction, GRAVITY, length, type Vector3 } from "./vector";
import { trackWithGyroscope } from "./with-gyroscope";
import { trackWithoutGyroscope } from "./without-gyroscope";

/** Android's axes and signs: seconds, m/s² (+z when lying face up), µT and rad/s. */
export interface SensorSample {
  accel: Vector3;
  gyro?: Vector3;
  mag: Vector3;
  t: number;
}

/** The phone may have been turned unseen in a longer gap, so the filter starts afresh. */
const LONGEST_GAP_SECONDS = 0.5;
/** How long the gyroscope alone may stand in for a silent sensor. */
const LONGEST_BLIND_SECONDS = 2;
/** All must have been well for this long before a heading is trusted. */
const SETTLING_SECONDS = 0.5;
/** Past what the sensors can measure, a value is a glitch. */
const RANGE = { accel: 4 * GRAVITY, mag: 10_000, gyro: 35 };

const NO_READING: Reading = { heading: null, doubt: "no-reading" };

const pointsSomewhere = (vector: Vector3, range: number) =>
  length(vector) < range && direction(vector) ? vector : null;

const checked = ({ accel, mag, gyro }: SensorSample) => ({
  accel: pointsSomewhere(accel, RANGE.accel),
  mag: pointsSomewhere(mag, RANGE.mag),
  gyro: gyro && length(gyro) < RANGE.gyro ? gyro : null,
});

/** An unbroken stretch of samples from one set of sensors. Times are the samples' own. */
interface Run {
  began: number;
  /** When the field was last disturbed; null while it has never been. */
  disturbedAt: number | null;
  gyroAt: number | null;
  last: number;
  sensedAt: number;
  track: Tracker;
}

function startRun(
  { accel, mag, gyro }: Pick<Step, "accel" | "mag" | "gyro">,
  { t, expected }: { t: number; expected: EarthField }
): Run | null {
  const up = accel && direction(accel);
  const attitude = up && mag && attitudeFrom({ up, field: mag });
  if (!(accel && mag && attitude)) {
    return null;
  }
  return {
    began: t,
    disturbedAt: null,
    gyroAt: gyro && t,
    last: t,
    sensedAt: t,
    track: gyro
      ? trackWithGyroscope({ attitude, gyro, expected })
      : trackWithoutGyroscope({ attitude, accel, mag, expected }),
  };
}

function continues(run: Run, { t, hasGyro }: { t: number; hasGyro: boolean }) {
  const sameSensors =
    run.gyroAt === null ? !hasGyro : t - run.gyroAt <= LONGEST_GAP_SECONDS;
  return (
    sameSensors &&
    Math.abs(t - run.last) <= LONGEST_GAP_SECONDS &&
    t - run.sensedAt <= LONGEST_BLIND_SECONDS
  );
}

function doubtOf(
  run: Run,
  { definite, expected }: { definite: boolean; expected: EarthField }
): Doubt | null {
  if (isTooWeak(expected)) {
    return "weak-field";
  }
  if (
    run.disturbedAt !== null &&
    run.last - run.disturbedAt < SETTLING_SECONDS
  ) {
    return "interference";
  }
  if (run.sensedAt < run.last || run.last - run.began < SETTLING_SECONDS) {
    return "settling";
  }
  return definite ? null : "steep";
}

/** Fuses a phone's sensors into a true heading, and says why when it cannot be trusted. */
export function createHeadingReader(expected: EarthField) {
  let run: Run | null = null;
  let reading = NO_READING;

  function report(current: Run, { attitude, disturbed }: Tracked): Reading {
    current.disturbedAt = disturbed ? current.last : current.disturbedAt;
    const { heading, definite } = pointing(attitude);
    return {
      heading: toBearing(heading + expected.declination),
      doubt: doubtOf(current, { definite, expected }),
    };
  }

  return (sample: SensorSample): Reading => {
    const { t } = sample;
    if (!Number.isFinite(t)) {
      return { ...reading, doubt: reading.doubt ?? "settling" };
    }
    const sensed = checked(sample);
    if (run && continues(run, { t, hasGyro: sensed.gyro !== null })) {
      // A repeated or slightly late sample adds nothing.
      if (t > run.last) {
        const step = { ...sensed, dt: t - run.last, age: t - run.began };
        run.last = t;
        run.gyroAt = sensed.gyro ? t : run.gyroAt;
        run.sensedAt = sensed.accel && sensed.mag ? t : run.sensedAt;
        reading = report(run, run.track(step));
      }
      return reading;
    }
    run = startRun(sensed, { t, expected });
    reading = run
      ? report(run, run.track({ ...sensed, dt: 1e-3, age: 0 }))
      : NO_READING;
    return reading;
  };
}

/** The same, for callers that need only know whether to believe it. */
export function createHeadingFilter(field: EarthField) {
  const read = createHeadingReader(field);
  return {
    update(sample: SensorSample): { heading: number | null; trusted: boolean } {
      const { heading, doubt } = read(sample);
      return { heading, trusted: doubt === null };
    },
  };
}
