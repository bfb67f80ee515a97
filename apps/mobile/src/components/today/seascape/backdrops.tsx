// A bay with hills to one side. y = 0 is the horizon.
import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";
import { Glow } from "@/components/devotion/Glow";
import { circle, crescent, rays, repeat } from "@/components/devotion/shapes";
import { type ColorToken, useColor } from "@/lib/theme/colors";
import { REACH, Strip } from "./Strip";
import { type Scene, skyColorOf } from "./scene";

const LIGHT_X = 132;
const SUN_RADIUS = 17;
const HIGHEST = 58;
const POINTS_PER_DEGREE = 4.5;
/** Lower than this, the sun's upper edge is gone. */
const SUNSET_ALTITUDE = -0.27;

const FAR_RIDGE =
  "M-620 0C-480-6-380-34-270-30S-190-22-150-25S-84-31-48-23S30-5 78 0z";
const NEAR_RIDGE = "M-520 0C-400-4-300-20-215-18S-140-8-104-10S-40-4 6 0z";
const CLOUDS = "M78-32h30M90-26h36M156-77h22M166-71h34";
const STARS = [
  [62, -48, 0.9],
  [86, -88, 1.2],
  [90, -28, 0.7],
  [132, -98, 0.7],
  [158, -34, 0.9],
  [168, -80, 1.3],
  [184, -52, 0.7],
  [226, -70, 1.1],
  [290, -40, 0.9],
] as const;
const STAR_PATH = STARS.map(([x, y, r]) => circle(x, y, r)).join("");
const RIPPLES = "M-19 5h38M-12 10.5h24M-5 16h10";
const LAMPS = repeat(19, (n) => circle(-188 + n * 12.5, -2.5, 1.1));

const isSunUp = ({ altitude }: Scene) => altitude > SUNSET_ALTITUDE;

function Gradient({ from, to }: Record<"from" | "to", ColorToken>) {
  const id = useId();
  return (
    <Svg aria-hidden height="100%" style={StyleSheet.absoluteFill} width="100%">
      <Defs>
        <LinearGradient id={id} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={useColor(from)} />
          <Stop offset={1} stopColor={useColor(to)} />
        </LinearGradient>
      </Defs>
      <Rect fill={`url(#${id})`} height="100%" width="100%" />
    </Svg>
  );
}

function Ridges() {
  const color = useColor("hill");
  return (
    <>
      <Path d={FAR_RIDGE} fill={color} fillOpacity={0.3} />
      <Path d={NEAR_RIDGE} fill={color} fillOpacity={0.4} />
    </>
  );
}

function Sun({ altitude, mood }: Scene) {
  const color = useColor("sun");
  const height = Math.min(HIGHEST, altitude * POINTS_PER_DEGREE - 4);
  return (
    <G transform={`translate(${LIGHT_X} ${-height})`}>
      <Glow color={useColor("glow")} opacity={0.85} radius={46} />
      <Circle fill={color} r={SUN_RADIUS} />
      {mood === "festive" ? (
        <Path
          d={rays(18, SUN_RADIUS + 7)}
          stroke={color}
          strokeLinecap="round"
          strokeWidth={1.5}
        />
      ) : null}
    </G>
  );
}

function Moon() {
  const color = useColor("moon");
  return (
    <G transform={`translate(${LIGHT_X} ${-HIGHEST})`}>
      <Glow color={color} opacity={0.24} radius={46} />
      <Path d={crescent(0)} fill={color} transform="scale(0.8)" />
    </G>
  );
}

/** A veiled sun, or a single star. */
function SolemnLight(scene: Scene) {
  const color = useColor("cloud");
  const [radius, halo] = isSunUp(scene) ? [SUN_RADIUS, 46] : [2, 16];
  return (
    <G transform={`translate(${LIGHT_X} ${-HIGHEST})`}>
      <Glow color={color} opacity={0.35} radius={halo} />
      <Circle fill={color} fillOpacity={0.85} r={radius} />
    </G>
  );
}

function Lights(scene: Scene) {
  const { phase, mood } = scene;
  const sun = useColor("sun");
  const cloud = useColor("cloud");
  const glass = useColor("glass");
  return (
    <>
      {phase === "dawn" || phase === "dusk" ? (
        <G transform={`translate(${LIGHT_X} 0) scale(3 1)`}>
          <Glow color={sun} opacity={0.55} radius={64} />
        </G>
      ) : null}
      {isSunUp(scene) ? (
        <Sun {...scene} />
      ) : (
        <Path d={STAR_PATH} fill={cloud} />
      )}
      {phase === "night" ? <Moon /> : null}
      {phase === "day" && mood === "ordinary" ? (
        <Path d={CLOUDS} stroke={glass} strokeLinecap="round" strokeWidth={7} />
      ) : null}
    </>
  );
}

/** Fills its parent, whose lower edge is the horizon. */
export function SkyBackdrop(scene: Scene) {
  const sky = skyColorOf(scene);
  const lamp = useColor("sun");
  const hasLamps = scene.mood === "festive" && scene.phase === "night";
  return (
    <>
      <Gradient from={sky} to={`${sky}-low`} />
      <Strip edge="bottom" height={104}>
        {scene.mood === "solemn" ? (
          <SolemnLight {...scene} />
        ) : (
          <Lights {...scene} />
        )}
        <Ridges />
        {hasLamps ? <Path d={LAMPS} fill={lamp} /> : null}
      </Strip>
    </>
  );
}

/** Fills its parent with water, whose upper edge is the horizon. */
export function SeaBackdrop(scene: Scene) {
  const sky = skyColorOf(scene);
  const isNight = scene.phase === "night";
  const light = useColor(isNight ? "moon" : "sun");
  const hasRipples = scene.mood !== "solemn" && (isNight || isSunUp(scene));
  return (
    <>
      <Gradient from={`${sky}-low`} to={sky} />
      <Strip edge="top" height={24}>
        <G opacity={0.35} transform="scale(1 -0.45)">
          <Ridges />
        </G>
        <Path d={`M${-REACH} 0.5H${REACH}`} stroke={useColor("glass")} />
        {hasRipples ? (
          <Path
            d={RIPPLES}
            stroke={light}
            strokeLinecap="round"
            strokeOpacity={0.55}
            strokeWidth={1.5}
            transform={`translate(${LIGHT_X} 0)`}
          />
        ) : null}
      </Strip>
    </>
  );
}
