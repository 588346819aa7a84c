const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const escapedRoot = RegExp.escape(__dirname + path.sep);
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${escapedRoot}(server|\\.cache|screenshots|test-results)[\\\\/]`),
].flat();

module.exports = config;
