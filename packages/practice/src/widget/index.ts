export * from "./entries";
export * from "./fit";
