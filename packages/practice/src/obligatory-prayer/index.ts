export * from "./greatest-name";
export * from "./hours";
