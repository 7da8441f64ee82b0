// Lets a command work on a fresh copy: installs when the packages are missing or older than the lockfile.
const { execSync } = require("node:child_process");
const { existsSync, statSync } = require("node:fs");

const INSTALLED = "node_modules/.package-lock.json";
const LOCKFILE = "package-lock.json";

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (!existsSync(INSTALLED) || changedAt(INSTALLED) < changedAt(LOCKFILE)) {
  // `npm pack` leaves the lockfile out.
  execSync(`npm ${existsSync(LOCKFILE) ? "ci" : "install"} --include=dev`, { stdio: "inherit" });
}
