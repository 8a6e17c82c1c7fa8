const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/**
 * AsyncStorage on Android stops at 6 MB, which is about 10,000 swims.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => !('key' in item) || item.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '256' }];
    return gradle;
  });
