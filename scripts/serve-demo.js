// Serves the built demo to this machine alone, on the port given as the argument or else on a free one.
const { createServer } = require("node:http");

const sirv = require("sirv");

const LOOPBACK = "127.0.0.1";

const server = createServer(sirv("dist", { dev: true, etag: true }));
server.on("error", (error) => {
  console.error(`The demo could not be served: ${error.message}`);
  process.exitCode = 1;
});
server.listen(Number(process.argv[2] ?? 0), LOOPBACK, () =>
  console.log(`The demo is at http://${LOOPBACK}:${server.address().port}/ (Ctrl+C ends it)`),
);
