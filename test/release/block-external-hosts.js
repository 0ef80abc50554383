/** Preloaded into production processes, whose Apple and Google host names are not settings. */
import dns from "node:dns";
import process from "node:process";
import { URL } from "node:url";

const databaseHost = new URL(process.env.DATABASE_URL).hostname;
const allowedHosts = ["localhost", "127.0.0.1", databaseHost];
const { lookup } = dns;

dns.lookup = (hostname, ...parameters) => {
  if (!allowedHosts.includes(hostname)) throw new Error(`Lookup of ${hostname} is blocked.`);
  return lookup(hostname, ...parameters);
};
