const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// Expo's fetch uses the shared URL cache, which would keep requests with their tokens, and patrons'
// records, on disk. It is given no room before React Native starts and makes its first session.
module.exports = function withoutUrlCache(config) {
  return withAppDelegate(config, (ios) => {
    ios.modResults.contents = CodeGenerator.mergeContents({
      tag: "no-url-cache",
      comment: "//",
      src: ios.modResults.contents,
      newSrc: [
        "    URLCache.shared.removeAllCachedResponses()",
        "    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)",
      ].join("\n"),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return ios;
  });
};
