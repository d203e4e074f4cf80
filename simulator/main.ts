import { parseArgs } from "node:util";
import { startSimulator } from "./simulator";
import { CREDENTIALS, SECOND_LOGIN } from "./state";

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: "string", default: "4680" },
      release: { type: "string", default: "6.0" },
      delay: { type: "string", default: "0" },
    },
  });
  const { address } = await startSimulator({
    port: Number(values.port),
    version: values.release,
    delayMs: Number(values.delay),
  });
  console.log(`A simulator of Sierra ${values.release} is running. Type these on Connect:

  Server address  ${address}
  Username        ${CREDENTIALS.staffLogin} (or ${SECOND_LOGIN.staffLogin})
  Password        ${CREDENTIALS.password} (or ${SECOND_LOGIN.password})
  API key         ${CREDENTIALS.key}
  API secret      ${CREDENTIALS.secret}

It forgets every change when it stops. Ctrl+C stops it.`);
}

main().catch((error: unknown) => {
  console.error(`The simulator did not start: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
});
