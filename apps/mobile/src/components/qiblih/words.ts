import type { Doubt, SunCheck } from "@devotional/qiblih";
import type { Outage } from "@/lib/device/compass/signal";
import type { CompassState } from "./session";

export interface Advice {
  message: string;
  title: string;
}

export const DOUBTS: Record<Doubt, Advice> = {
  settling: {
    title: "Finding north…",
    message: "Hold the phone flat in front of you.",
  },
  interference: {
    title: "Magnetic interference",
    message:
      "The needle cannot be trusted here. Move away from metal, chargers and any magnetic case, then wave the phone in a figure of eight.",
  },
  "no-reading": {
    title: "Calibration needed",
    message:
      "Wave the phone slowly in a figure of eight, away from metal and magnets.",
  },
  steep: {
    title: "Hold the phone flatter",
    message: "Point its top edge the way you are facing.",
  },
  "weak-field": {
    title: "Too near a magnetic pole",
    message:
      "The Earth’s field is almost vertical here, so no compass can be trusted. Use the sun, or the bearing with a map.",
  },
};

const OUTAGES: Record<Outage, Advice> = {
  "no-sensor": {
    title: "No compass on this device",
    message:
      "No heading sensor is answering, so there is no needle. The sun or a hand compass will show you the way.",
  },
  locked: {
    title: "The compass needs permission",
    message:
      "This browser asks before a page may sense which way the phone points.",
  },
  refused: {
    title: "The compass is not allowed",
    message:
      "Allow motion and orientation for this page in the browser’s settings, or use the sun or a hand compass.",
  },
};

export const NO_BEARING = {
  "at-shrine": {
    title: "You are at Bahjí",
    message:
      "The Shrine of Bahá’u’lláh is within 300 metres, too near for a needle. Turn towards the Shrine itself.",
  },
  antipode: {
    title: "Every way leads to Bahjí",
    message:
      "You are on the opposite side of the Earth from the Shrine, where no direction is much shorter than another.",
  },
} satisfies Record<string, Advice>;

const sideOf = (turn: number) => (turn < 0 ? "left" : "right");

export function compassAdvice(state: CompassState): Advice {
  if (state.kind === "outage") {
    return OUTAGES[state.outage];
  }
  if (state.kind === "doubt") {
    return DOUBTS[state.doubt];
  }
  return {
    title:
      state.kind === "facing"
        ? "Facing the Qiblih"
        : `Turn ${sideOf(state.turn)} ${Math.abs(state.turn)}°`,
    message: `Your heading is ${state.heading}°`,
  };
}

function fromTheSun(turn: number): string {
  const size = Math.abs(turn);
  if (size === 0) {
    return "The Qiblih is straight towards the sun";
  }
  return size === 180
    ? "The Qiblih is straight away from the sun"
    : `The Qiblih is ${size}° to the ${sideOf(turn)} of the sun`;
}

export function sunAdviceFor(sun: SunCheck): Advice {
  if (sun.kind === "up") {
    return {
      title: fromTheSun(sun.turn),
      message:
        "Stand with your shadow straight behind you, then turn. Never look at the sun itself.",
    };
  }
  return sun.kind === "down"
    ? {
        title: "The sun is down",
        message: "By day it shows the way.",
      }
    : {
        title: "The sun is too high to steer by",
        message: "Look again when shadows are longer.",
      };
}

export function declinationNote(declination: number): string {
  const size = Math.abs(Math.round(declination));
  return size === 0
    ? "Magnetic north and true north agree here."
    : `This allows for magnetic north, which lies ${size}° ${declination < 0 ? "west" : "east"} of true north here.`;
}
