import { toBearing, toDegrees, toRadians } from "../angles";
import { type EarthField, isTooWeak } from "../earth-field";
import { attitudeFrom, inScreenAxes, magneticHeading } from "./attitude";
import { createOffsetLearner } from "./offset-learner";
import type { Doubt, Reading } from "./reading";
import type { Step, Tracked, Tracker, TrackerContext } from "./tracker";
import { createTurnMemory } from "./turn-memory";
import {
  createValidator,
  type SensorSample,
  type ValidSample,
} from "./validate";
import { normalize } from "./vector";
import { trackWithGyroscope } from "./with-gyroscope";
import { trackWithoutGyroscope } from "./without-gyroscope";

/** The phone may have been turned unseen in a longer gap, so the filter starts afresh. */
const MAX_GAP_SECONDS = 0.5;
/** How long the gyroscope alone may stand in for a silent sensor. */
const MAX_BLIND_SECONDS = 2;
/** All must have been well for this long before a heading is trusted. */
const SETTLING_SECONDS = 0.5;
/** A good field shows north sooner than this, so the user is then warned. */
const SETTLING_TIMEOUT_SECONDS = 3;
/** An iPhone gives zeros until its field is calibrated, which may take a moment at any opening. */
const WARM_UP_SECONDS = 1;
/** A sample may come twice, or late. More in a row mean that the timestamps have frozen. */
const MAX_REPEATS = 2;
/** Even a field that looks perfect is bent by about this much indoors. */
const MIN_DEVIATION = toRadians(3.5);
/** Nine errors in ten lie within this many standard deviations. */
const NINE_IN_TEN = 1.645;
/** Degrees. A heading with a wider margin is not trusted. */
const MAX_MARGIN = 15;

const marginOf = (...deviations: number[]) =>
  Math.min(
    180,
    NINE_IN_TEN * toDegrees(Math.hypot(MIN_DEVIATION, ...deviations))
  );

/** An unbroken stretch of samples from one set of sensors. Times are the samples' own. */
interface Run {
  began: number;
  disturbedAt: number;
  /** Null in a run without a gyroscope. */
  gyroAt: number | null;
  last: number;
  sensedAt: number;
  track: Tracker;
}

function startRun(
  { accel, mag, gyro }: ValidSample,
  t: number,
  context: TrackerContext
): Run | null {
  const up = accel && normalize(accel);
  const attitude = up && mag && attitudeFrom({ up, field: mag });
  if (!(accel && mag && attitude)) {
    return null;
  }
  return {
    began: t,
    disturbedAt: Number.NEGATIVE_INFINITY,
    gyroAt: gyro && t,
    last: t,
    sensedAt: t,
    track: gyro
      ? trackWithGyroscope({ attitude, gyro, mag }, context)
      : trackWithoutGyroscope({ attitude, accel, mag }, context),
  };
}

function continues(run: Run, { gyro }: ValidSample, t: number) {
  const sameSensors =
    run.gyroAt === null ? !gyro : t - run.gyroAt <= MAX_GAP_SECONDS;
  return (
    sameSensors &&
    Math.abs(t - run.last) <= MAX_GAP_SECONDS &&
    t - run.sensedAt <= MAX_BLIND_SECONDS
  );
}

function advance(run: Run, { accel, mag, gyro }: ValidSample, t: number): Step {
  const step = { accel, mag, gyro, dt: t - run.last, age: t - run.began };
  run.last = t;
  run.gyroAt = gyro ? t : run.gyroAt;
  run.sensedAt = accel && mag ? t : run.sensedAt;
  return step;
}

function doubtOf(
  run: Run,
  { isFlung, roomDeviation, offsetDeviation }: Tracked,
  { expected, turns }: TrackerContext
): Doubt | null {
  if (isTooWeak(expected)) {
    return "weak-field";
  }
  // A turn that a silent gyroscope missed must not be blamed on the room.
  if (Math.min(run.sensedAt, run.gyroAt ?? run.last) < run.last) {
    return "settling";
  }
  if (turns.isInDoubt() || run.last - run.disturbedAt < SETTLING_SECONDS) {
    return "interference";
  }
  const age = run.last - run.began;
  if (age < SETTLING_SECONDS) {
    return "settling";
  }
  if (marginOf(roomDeviation) > MAX_MARGIN) {
    return isFlung || age < SETTLING_TIMEOUT_SECONDS
      ? "settling"
      : "interference";
  }
  return marginOf(roomDeviation, offsetDeviation) > MAX_MARGIN
    ? "unchecked"
    : null;
}

/** Fuses a phone's sensors into a true heading, and says why when it cannot be trusted. */
export function createHeadingFilter(expected: EarthField) {
  const validate = createValidator();
  const context = {
    expected,
    learner: createOffsetLearner(),
    turns: createTurnMemory(),
  };
  let run: Run | null = null;
  let openedAt: number | undefined;
  let repeats = 0;
  let reading: Reading = { heading: null, doubt: "settling" };

  function report(current: Run, step: Step, screenAngle = 0): Reading {
    const tracked = current.track(step);
    if (tracked.isDisturbed) {
      current.disturbedAt = current.last;
    }
    repeats = 0;
    const { heading, isTooSteep } = magneticHeading(
      inScreenAxes(tracked.attitude, screenAngle)
    );
    return {
      heading: toBearing(heading + expected.declination),
      doubt:
        doubtOf(current, tracked, context) ?? (isTooSteep ? "steep" : null),
      learnsOffset: current.gyroAt !== null,
      margin: marginOf(tracked.roomDeviation, tracked.offsetDeviation),
      turned: context.turns.turned(),
    };
  }

  function nothingAt(t: number): Reading {
    const isWarmingUp = t - (openedAt ?? t) < WARM_UP_SECONDS;
    return { heading: null, doubt: isWarmingUp ? "settling" : "no-reading" };
  }

  const stale = (): Reading => ({
    ...reading,
    doubt: reading.doubt ?? "settling",
  });

  function read(sample: SensorSample): Reading {
    const { t, screenAngle } = sample;
    if (!Number.isFinite(t)) {
      return stale();
    }
    openedAt ??= t;
    const valid = validate(sample);
    // The phone may have been turned while the timestamps were frozen.
    const hasThawed = run !== null && repeats > MAX_REPEATS && t > run.last;
    if (!(run && continues(run, valid, t)) || hasThawed) {
      run = startRun(valid, t, context);
      reading = run
        ? report(run, { ...valid, dt: 1e-3, age: 0 }, screenAngle)
        : nothingAt(t);
    } else if (t > run.last) {
      reading = report(run, advance(run, valid, t), screenAngle);
    } else {
      repeats += 1;
    }
    return repeats > MAX_REPEATS ? stale() : reading;
  }

  return {
    update(sample: SensorSample): Reading & { trusted: boolean } {
      const result = read(sample);
      return { ...result, trusted: result.doubt === null };
    },
  };
}
