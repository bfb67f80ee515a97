import type { PositionFailure } from "@/lib/device/position";

export const LOCATING = "Finding your position…";

export const FAILURES: Record<PositionFailure, string> = {
  refused: "Location is not allowed",
  unavailable: "Your position could not be found",
};

export const OFFLINE_HINT =
  "With no network, this needs precise location, a view of the sky and about a minute.";
