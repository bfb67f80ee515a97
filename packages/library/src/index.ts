export * from "./content-database";
export * from "./plan";
export * from "./programmes";
export * from "./questions";
export * from "./texts";
