// Runs the Expo CLI without its calls to the network, on any system's shell.
const { execFileSync } = require("node:child_process");

function expo(args, { env, ...options } = {}) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    ...options,
  });
}

module.exports = { expo };

if (require.main === module) expo(process.argv.slice(2));
