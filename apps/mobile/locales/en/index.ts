export { accounts } from "./accounts";
export { auth } from "./auth";
export { common } from "./common";
export { home } from "./home";
export { linking } from "./linking";
export { settings } from "./settings";
export { uploads } from "./uploads";
