import {
  Body,
  Equator,
  Horizon,
  Illumination,
  Observer,
} from "astronomy-engine";

interface Viewpoint {
  instant: Date;
  lat: number;
  lon: number;
}

/** In degrees: above the horizon, and clockwise from true north. */
interface SkyPosition {
  altitude: number;
  azimuth: number;
}

function positionOf(body: Body, { instant, lat, lon }: Viewpoint): SkyPosition {
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(body, instant, observer, true, true);
  const { altitude, azimuth } = Horizon(instant, observer, ra, dec, "normal");
  return { altitude, azimuth };
}

export const sunPosition = (at: Viewpoint): SkyPosition =>
  positionOf(Body.Sun, at);

/** `illumination` is the lit fraction of the disc, from 0 to 1. */
export const moonPosition = (
  at: Viewpoint
): SkyPosition & { illumination: number } => ({
  ...positionOf(Body.Moon, at),
  illumination: Illumination(Body.Moon, at.instant).phase_fraction,
});
