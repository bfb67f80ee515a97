export * from "./books";
export * from "./content-database";
export * from "./fold";
export * from "./places";
export * from "./plan";
export * from "./programmes";
export * from "./questions";
export * from "./texts";
