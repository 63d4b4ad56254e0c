const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = require("../metro.config").resolver.blockList;

module.exports = config;
