const { expo } = require('../app.json');

// The native sections hold paths relative to the repository root, and Expo Go does not use them.
const { icon, ios, android, plugins, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  platforms: [...expo.platforms, 'web'],
  plugins: plugins.filter(([name]) => name === 'expo-router'),
  web: { output: 'single', lang: 'en-GB' },
};
