import { networkInterfaces } from "node:os";
import { lanAddress } from "./lib/lan-address";
import { buildWebApp } from "./lib/web-build";
import { fail, MOBILE, tool } from "./lib/workspace";

const chosen = process.env.HOST;
const host =
  (chosen && chosen !== "0.0.0.0" ? chosen : lanAddress(networkInterfaces())) ??
  fail(
    "No local network was found. Join the phone's Wi-Fi, or set HOST to this machine's address.",
  );
const port = process.env.PORT ?? "3000";
const url = `http://${host}:${port}`;

// Invite links are pages of the browser app.
await buildWebApp({ quick: true }).catch(fail);
console.log(`The phone will use the server at ${url}. Sign-in codes appear in this terminal.`);

const stop = new AbortController();
const run = tool({ stdio: "inherit", reject: false, cancelSignal: stop.signal });
const server = run({
  env: { HOST: host, PORT: port },
})`node --import tsx apps/server/src/cli.ts serve`;
const expo = run({
  cwd: MOBILE,
  env: { EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
})`expo start ${process.argv.slice(2)}`;

// Neither is of use without the other.
const { exitCode } = await Promise.race([server, expo]);
stop.abort();
await Promise.all([server, expo]);
process.exitCode = exitCode;
