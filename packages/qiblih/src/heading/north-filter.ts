import { toRadians } from "../angles";
import type { EarthField } from "../earth-field";
import { createDriftFilter } from "./drift-filter";
import {
  type LevelField,
  lerpField,
  levelAngle,
  withoutOffset,
} from "./level-field";
import type { Motion } from "./level-frame";
import { length, type Vector3 } from "./vector";

/**
 * The sideways stray field to expect, as a fraction of the Earth's. It cannot be seen, but
 * the mismatch hints at it, and a walker passes through bends that are worth averaging out.
 */
const STRAY = { standing: 0.01, walking: 0.05, perMismatch: 0.02 };
/** A steep power: past a mismatch of 1 the field is all but ignored. */
const CUT_OFF = 8;
/** How far the field may swing while the phone does not. */
const MAX_SWING = { standing: toRadians(12), walking: toRadians(15) };
/** A field this good that contradicts the gyroscope for these seconds wins outright. */
const CONCEDE = { mismatch: 0.3, standing: 1.5, walking: 5 };

const byPace = (
  values: { standing: number; walking: number },
  { walking }: Motion
) => values.standing + (values.walking - values.standing) * walking;

interface Observation {
  /** The mismatch now, and the worst of late. */
  mismatch: { now: number; recent: number };
  motion: Motion;
  offset: Vector3;
  reading: LevelField;
}

/** Averages the field in the level frame, each reading by how much it deserves. North lies along the mean. */
export function createNorthFilter(start: LevelField, expected: EarthField) {
  const filter = createDriftFilter();
  const horizontal = Math.cos(toRadians(expected.inclination));
  let mean = start;
  let contradictedSeconds = 0;

  function restart(reading: LevelField) {
    filter.forgetAngle();
    mean = reading;
  }

  return {
    mean: () => mean,
    deviation: filter.deviation,
    predict: filter.predict,
    restart,
    update({ reading, offset, mismatch, motion }: Observation) {
      const { dt } = motion.drift;
      const field = withoutOffset(reading, offset);
      const swing = levelAngle(withoutOffset(mean, offset), field);
      const allowed = Math.hypot(
        byPace(MAX_SWING, motion),
        2 * filter.deviation()
      );
      // A north that is itself unsure can contradict nothing.
      const contradicts =
        filter.deviation() < MAX_SWING.standing && Math.abs(swing) > allowed;
      contradictedSeconds =
        contradicts && mismatch.now < CONCEDE.mismatch
          ? contradictedSeconds + dt
          : 0;
      const hasConceded = contradictedSeconds > byPace(CONCEDE, motion);
      if (hasConceded) {
        restart(reading);
      }
      if (contradicts) {
        return { contradicts, hasConceded, biasCorrection: 0 };
      }
      const stray =
        byPace(STRAY, motion) +
        STRAY.perMismatch * (mismatch.recent + mismatch.recent ** CUT_OFF);
      // A strong field would otherwise outweigh the rest of the mean by its length alone.
      const strength = Math.max(1, length(field) / expected.intensity);
      const gain = filter.update({
        noise: (stray * strength) / horizontal,
        dt,
      });
      mean = lerpField(mean, reading, gain.angle);
      return { contradicts, hasConceded, biasCorrection: swing * gain.bias };
    },
  };
}
