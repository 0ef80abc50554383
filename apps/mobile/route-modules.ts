/** Every file under app/, which Metro lists at build time. */
export const routeModules = require.context("./app");
