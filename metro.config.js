const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser's decoder ships as an asset, so that it comes from the app's own origin.
config.resolver.assetExts.push("wasm");

// The web build has the app's version compiled in, which a cache from another release would keep.
config.cacheVersion = require("./package.json").version;

module.exports = config;
