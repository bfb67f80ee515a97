import { useTextScale } from "@/lib/device/text-scale";

/** From here on, what sits side by side stacks, and ornaments give way to words. */
const LARGE = 1.5;

export const useHasLargeText = (): boolean => useTextScale() >= LARGE;
