import type { ReactNode } from "react";

/** A browser needs neither of the phone's providers, and starts sooner without. */
export const DeviceRoot = ({ children }: { children: ReactNode }) => children;
