export * from "./cities";
export * from "./coordinates";
