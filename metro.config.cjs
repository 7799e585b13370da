const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

const escaped = folder => (path.join(__dirname, folder) + path.sep).replace(/\W/g, "\\$&");
const notTheApp = [".cache", "dist/web"].map(folder => new RegExp(`^${escaped(folder)}`));
config.resolver.blockList = [config.resolver.blockList, notTheApp].flat();

// The browser build that the package carries holds the sample, whichever campus this checkout has embedded.
const embedded = process.env.CAMPUS_GUIDE_EMBEDDED;
if (embedded) {
  config.resolver.resolveRequest = (context, name, platform) =>
    name.endsWith("/assets/campus/index.js")
      ? { type: "sourceFile", filePath: path.join(embedded, "index.js") }
      : context.resolveRequest(context, name, platform);
}

// A release has the host's address written into its code, so Metro must not reuse code cached for another address.
if (process.env.NODE_ENV === "production") config.cacheVersion = `host ${process.env.EXPO_PUBLIC_CONTENT_URL ?? ""}`;

module.exports = config;
