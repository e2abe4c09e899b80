const { expo } = require('../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle, platforms } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  plugins: expo.plugins.filter((plugin) => plugin[0] === 'expo-router'),
  web: { output: 'single', lang: 'en-GB' },
};
