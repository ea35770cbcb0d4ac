// Usage: node scripts/servePreview.mjs <port> [directory]
import { createServer } from "node:http";
import sirv from "sirv";

const [port, directory = "dev/dist"] = process.argv.slice(2);

createServer(sirv(directory, { single: true, dev: true })).listen(Number(port), "127.0.0.1");
