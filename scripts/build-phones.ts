// Compiles the iOS and Android bundles, which catches imports that only a browser accepts.
import { execSync } from "node:child_process";

// Hermes ships no compiler for Linux on Arm. Its compiler for macOS runs on both kinds of Mac.
const bytecode = process.arch === "arm64" && process.platform !== "darwin" ? "--no-bytecode" : "";

execSync(
  `npm run expo -- export --platform ios --platform android --output-dir .scratch/phones ${bytecode}`,
  { stdio: "inherit" },
);
