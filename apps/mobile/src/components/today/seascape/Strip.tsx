import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

/** Half the width of the widest screen. */
export const REACH = 2000;

interface Props {
  children: ReactNode;
  /** The edge of its parent on which y = 0 lies. x = 0 is the middle. */
  edge: "top" | "bottom";
  height: number;
}

/** A drawing in points, which shows more of itself on a wider screen. */
export function Strip({ edge, height, children }: Props) {
  const top = edge === "top" ? 0 : -height;
  return (
    <View
      className="absolute inset-x-0"
      style={{ [edge]: 0, pointerEvents: "none" }}
    >
      <Svg
        aria-hidden
        height={height}
        preserveAspectRatio="xMidYMid slice"
        viewBox={`${-REACH} ${top} ${2 * REACH} ${height}`}
        width="100%"
      >
        {children}
      </Svg>
    </View>
  );
}
