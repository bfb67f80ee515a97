export * from "./content-database";
export * from "./texts";
