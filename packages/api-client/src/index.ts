export { createClient, type TsuzuriClient } from "./client";
export { RequestFailure } from "./request-failure";
