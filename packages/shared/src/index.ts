export * from "./dates";
export * from "./institution-types";
export * from "./plan";
export * from "./profile";
export * from "./routes";
export * from "./statement-codes";
export * from "./text";
export * from "./yen";
