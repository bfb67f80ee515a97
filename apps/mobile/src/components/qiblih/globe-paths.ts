import { type Coordinates, QIBLIH } from "@devotional/qiblih";
import {
  geoDistance,
  geoGraticule,
  geoInterpolate,
  geoOrthographic,
  geoPath,
} from "d3-geo";
import { feature } from "topojson-client";
import atlas from "world-atlas/land-110m.json";

type Topology = Parameters<typeof feature>[0];

// JSON is typed too loosely to pass for TopoJSON.
const LAND = feature(atlas as unknown as Topology, "land");
const GRATICULE = geoGraticule().step([30, 30])();
const BAHJI: [number, number] = [QIBLIH.lon, QIBLIH.lat];

/** The globe about the origin, north up, turned so that both ends of the way are in view. */
export function globePaths({
  lat,
  lon,
  radius,
}: Coordinates & { radius: number }) {
  const here: [number, number] = [lon, lat];
  const [midLon, midLat] = geoInterpolate(here, BAHJI)(0.5);
  // Seen from straight above, a great circle is a straight line: the shortest way, plainly.
  const projection = geoOrthographic()
    .rotate([-midLon, -midLat])
    .scale(radius)
    .translate([0, 0]);
  const draw = geoPath(projection).digits(1);
  const northward: [number, number] = [lon, Math.min(90, lat + 35)];
  const place = (point: [number, number]) => {
    const [x, y] = projection(point) ?? [0, 0];
    return { x, y };
  };
  return {
    land: draw(LAND) ?? "",
    graticule: draw(GRATICULE) ?? "",
    way: draw({ type: "LineString", coordinates: [here, BAHJI] }) ?? "",
    north:
      draw({
        type: "LineString",
        coordinates: [here, northward],
      }) ?? "",
    // From the far side of the Earth, north soon passes out of sight.
    northEnd:
      geoDistance(northward, [midLon, midLat]) < Math.PI / 2
        ? place(northward)
        : null,
    from: place(here),
    to: place(BAHJI),
  };
}
