const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

// Android caps AsyncStorage at 6 MB. An import briefly holds the old and the new history together.
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((entry) => entry.key !== key),
      { type: 'property', key, value: String(megabytes) },
    ];
    return mod;
  });
