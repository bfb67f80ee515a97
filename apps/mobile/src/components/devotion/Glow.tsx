import { useId } from "react";
import { Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { circle, dome } from "./shapes";

interface Props {
  color: string;
  endsAtHorizon?: boolean;
  opacity: number;
  radius: number;
}

/** Light that fades outwards from the origin. */
export function Glow({ color, opacity, radius, endsAtHorizon }: Props) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient
          cx={0}
          cy={0}
          gradientUnits="userSpaceOnUse"
          id={id}
          r={radius}
        >
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.3} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path
        d={endsAtHorizon ? dome(radius) : circle(0, 0, radius)}
        fill={`url(#${id})`}
      />
    </>
  );
}
