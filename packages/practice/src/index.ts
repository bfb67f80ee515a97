export * from "./day-index";
export * from "./kept-days";
export * from "./month-of-practice";
export * from "./nightfall";
export * from "./occasion";
export * from "./streak";
