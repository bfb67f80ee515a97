import { createContext, type ReactNode, use } from "react";

export const ReadyContext = createContext(false);

/** Holds its children back until the user database is open and the fonts have loaded. */
export const WhenReady = ({ children }: { children: ReactNode }) =>
  use(ReadyContext) ? children : null;
