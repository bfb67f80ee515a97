/** Each is loaded when it is first drawn, since importing Skia starts its native side. */
export const Drawings = {
  get Dial(): typeof import("./dial/Dial").Dial {
    return require("./dial/Dial").Dial;
  },
  get Globe(): typeof import("./Globe").Globe {
    return require("./Globe").Globe;
  },
};
