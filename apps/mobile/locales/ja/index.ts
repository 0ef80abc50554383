export { auth } from "./auth";
export { common } from "./common";
export { home } from "./home";
export { settings } from "./settings";
