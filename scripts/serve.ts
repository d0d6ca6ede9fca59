import { createServer } from "node:http";
import { parseArgs } from "node:util";
import sirv from "sirv";

const { values } = parseArgs({ options: { port: { type: "string", default: "8080" } } });

createServer(sirv("packages/app/dist", { single: true, dev: true })).listen(
  Number(values.port),
  "127.0.0.1",
  () => console.log(`The app is at http://127.0.0.1:${values.port}`),
);
