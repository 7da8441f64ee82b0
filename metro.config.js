const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve("./scripts/markdown-as-text");
config.resolver.sourceExts.push("md");

// Picks LampEnvironment.simulated.tsx over its twin. Without it, a phone bundle holds no simulator at all.
if (process.env.LAMP_SIMULATOR === "1") config.resolver.sourceExts.unshift("simulated.tsx");

module.exports = config;
