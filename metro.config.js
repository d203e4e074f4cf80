const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser's decoder ships as an asset, so that it comes from the app's own origin.
config.resolver.assetExts.push("wasm");

module.exports = config;
