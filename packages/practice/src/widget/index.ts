export * from "./entries";
export * from "./fit";
export * from "./ios-sizes";
