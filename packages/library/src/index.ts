export * from "./content-database";
export * from "./programmes";
export * from "./questions";
export * from "./texts";
