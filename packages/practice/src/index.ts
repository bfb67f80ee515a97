export * from "./coming";
export * from "./day-index";
export * from "./fast";
export * from "./mood";
export * from "./nightfall";
export * from "./occasion";
export * from "./sky";
export * from "./streak";
