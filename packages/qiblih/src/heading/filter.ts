import { toBearing } from "../angles";
import { type EarthField, isTooWeak } from "../earth-field";
import { attitudeFrom, onScreen, pointing } from "./attitude";
import type { Doubt, Reading } from "./reading";
import type { Step, Tracker } from "./tracker";
import { direction, GRAVITY, length, type Vector3 } from "./vector";
import { trackWithGyroscope } from "./with-gyroscope";
import { trackWithoutGyroscope } from "./without-gyroscope";

/** Android's axes and signs: seconds, m/s² (+z when lying face up), µT and rad/s. */
export interface SensorSample {
  accel: Vector3;
  gyro?: Vector3;
  mag: Vector3;
  /** Degrees by which the device is turned anticlockwise under an upright page. */
  screenAngle?: number;
  t: number;
}

/** The phone may have been turned unseen in a longer gap, so the filter starts afresh. */
const LONGEST_GAP_SECONDS = 0.5;
/** How long the gyroscope alone may stand in for a silent sensor. */
const LONGEST_BLIND_SECONDS = 2;
/** All must have been well for this long before a heading is trusted. */
const SETTLING_SECONDS = 0.5;
/** A good field shows north sooner than this, so the user is then told to move. */
const PATIENCE_SECONDS = 3;
/** An iPhone gives zeros until its field is calibrated, which may take a moment at any opening. */
const WAKING_SECONDS = 1;
/** Past what the sensors can measure, a value is a glitch. */
const RANGE = { accel: 4 * GRAVITY, mag: 10_000, gyro: 35 };

const pointsSomewhere = (vector: Vector3, range: number) =>
  length(vector) < range && direction(vector) ? vector : null;

type Sensed = Pick<Step, "accel" | "mag" | "gyro">;

const checked = ({ accel, mag, gyro }: SensorSample): Sensed => ({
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
  { accel, mag, gyro }: Sensed,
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

function advance(
  run: Run,
  { t, accel, mag, gyro }: Sensed & { t: number }
): Step {
  const step = { accel, mag, gyro, dt: t - run.last, age: t - run.began };
  run.last = t;
  run.gyroAt = gyro ? t : run.gyroAt;
  run.sensedAt = accel && mag ? t : run.sensedAt;
  return step;
}

function doubtOf(
  run: Run,
  {
    definite,
    unsure,
    expected,
  }: { definite: boolean; unsure: boolean; expected: EarthField }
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
  if (unsure) {
    return run.last - run.began < PATIENCE_SECONDS
      ? "settling"
      : "interference";
  }
  return definite ? null : "steep";
}

/** Fuses a phone's sensors into a true heading, and says why when it cannot be trusted. */
export function createHeadingReader(expected: EarthField) {
  let run: Run | null = null;
  let openedAt: number | undefined;
  let reading: Reading = { heading: null, doubt: "settling" };

  function report(current: Run, step: Step, screenAngle = 0): Reading {
    const { attitude, disturbed, unsure } = current.track(step);
    current.disturbedAt = disturbed ? current.last : current.disturbedAt;
    const { heading, definite } = pointing(onScreen(attitude, screenAngle));
    return {
      heading: toBearing(heading + expected.declination),
      doubt: doubtOf(current, { definite, unsure, expected }),
    };
  }

  function nothingAt(t: number): Reading {
    const isWaking = t - (openedAt ?? t) < WAKING_SECONDS;
    return { heading: null, doubt: isWaking ? "settling" : "no-reading" };
  }

  return (sample: SensorSample): Reading => {
    const { t, screenAngle } = sample;
    if (!Number.isFinite(t)) {
      return { ...reading, doubt: reading.doubt ?? "settling" };
    }
    openedAt ??= t;
    const sensed = checked(sample);
    if (run && continues(run, { t, hasGyro: sensed.gyro !== null })) {
      // A repeated or slightly late sample adds nothing.
      if (t > run.last) {
        reading = report(run, advance(run, { ...sensed, t }), screenAngle);
      }
      return reading;
    }
    run = startRun(sensed, { t, expected });
    reading = run
      ? report(run, { ...sensed, dt: 1e-3, age: 0 }, screenAngle)
      : nothingAt(t);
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
