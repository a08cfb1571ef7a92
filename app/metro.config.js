const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const CORE_PREFIX = '#core/';
const repository = path.dirname(require.resolve('../package.json'));
const core = path.join(repository, 'core');
const config = getDefaultConfig(path.join(repository, 'app'));

config.watchFolders = [...new Set([...config.watchFolders, core])];
config.resolver.resolveRequest = (context, name, platform) => {
  const target = name.startsWith(CORE_PREFIX) ? path.join(core, name.slice(CORE_PREFIX.length)) : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
