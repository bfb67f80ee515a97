import type { Doubt, Sighting, SkyCheck } from "@devotional/qiblih";
import type { Outage } from "@/lib/device/compass/types";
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
      "Hold the phone flat and turn once, slowly, on the spot. The ring fills as you go.",
  },
  unchecked: {
    title: "Turn a little either way",
    message: "The needle is checked as you turn.",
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

const FAILED_TURNS = {
  room: {
    title: "The room is at fault",
    message:
      "Step away from metal and turn again. If it is so everywhere, take off any magnetic case.",
  },
  "room-or-phone": {
    title: "The turn did not help",
    message:
      "Leave metal and any magnetic case behind, wave the phone in a figure of eight, and turn again.",
  },
} satisfies Record<string, Advice>;

const OUTAGES: Record<Outage, Advice> = {
  "no-sensor": {
    title: "No compass on this device",
    message:
      "No heading sensor is answering, so there is no needle. The sky or a hand compass will show you the way.",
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

export const TURN_WORKED = "The turn worked.";

const QUARTERS = ["A quarter turn", "Half-way round", "Three quarters"];

const sideOf = (turn: number) => (turn < 0 ? "left" : "right");

export function compassAdvice(state: CompassState): Advice {
  switch (state.kind) {
    case "outage":
      return OUTAGES[state.outage];
    case "doubt":
      return DOUBTS[state.doubt];
    case "slow-turn":
      return state.fault ? FAILED_TURNS[state.fault] : DOUBTS.interference;
    case "unconfirmed":
      return {
        title: "Place not yet confirmed",
        message: `This is the way only from ${state.placeName}.`,
      };
    default: {
      const readout = `Your heading is ${state.heading}°, give or take ${state.margin}°`;
      return {
        title:
          state.kind === "facing"
            ? "Facing the Qiblih"
            : `Turn ${sideOf(state.turn)} ${Math.abs(state.turn)}°`,
        message: state.turnWorked ? `${TURN_WORKED}\n${readout}` : readout,
      };
    }
  }
}

/** What a screen reader says, which includes what only the dial shows. */
export function spokenAdvice(state: CompassState): string {
  const { title, message } = compassAdvice(state);
  if (state.kind === "turn" || state.kind === "facing") {
    return title;
  }
  const progress =
    state.kind === "slow-turn"
      ? QUARTERS[Math.floor(state.progress * 4) - 1]
      : undefined;
  return progress ?? `${title}. ${message}`;
}

export const isWarning = (state: CompassState) =>
  state.kind === "slow-turn" ||
  (state.kind === "doubt" &&
    state.doubt !== "settling" &&
    state.doubt !== "unchecked");

function sightingTitle({ kind, turn }: Sighting): string {
  const size = Math.abs(turn);
  if (size === 0) {
    return `The Qiblih is straight towards the ${kind}`;
  }
  return size === 180
    ? `The Qiblih is straight away from the ${kind}`
    : `The Qiblih is ${size}° to the ${sideOf(turn)} of the ${kind}`;
}

export function skyAdvice(sky: SkyCheck): Advice {
  switch (sky.kind) {
    case "sun":
      return {
        title: sightingTitle(sky),
        message:
          "Stand with your shadow straight behind you, then turn. Never look at the sun itself.",
      };
    case "moon":
      return {
        title: sightingTitle(sky),
        message: "Face the moon, then turn.",
      };
    case "unknown":
      return {
        title: "Check by the sun or moon",
        message: "Their direction is shown once your place is confirmed.",
      };
    case "dark":
      return {
        title: "The sun is down",
        message: "The moon is out of sight too, or too high to steer by.",
      };
    default:
      return {
        title: "The sun is too high to steer by",
        message: "Look again when shadows are longer.",
      };
  }
}

export function declinationNote(declination: number): string {
  const size = Math.abs(Math.round(declination));
  return size === 0
    ? "Magnetic north and true north agree here."
    : `This allows for magnetic north, which lies ${size}° ${declination < 0 ? "west" : "east"} of true north here.`;
}
