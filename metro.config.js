const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);

// The Python environment holds tens of thousands of files that Metro would otherwise watch.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  new RegExp(`^${path.join(__dirname, 'server')}/`),
];

module.exports = config;
