import type { Coordinates } from "@devotional/qiblih";
import { createElement } from "react";
import type { DialProps } from "./dial/layout";

/** Each is loaded when it is first drawn, since importing Skia starts its native side. */
export const Drawings = {
  Dial: (props: DialProps) => createElement(require("./dial/Dial").Dial, props),
  Globe: (props: Coordinates) => createElement(require("./Globe").Globe, props),
};
