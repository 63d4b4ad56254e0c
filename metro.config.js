const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/]/];

module.exports = config;
