// The development build is made from the root app.config.ts; this root only serves it a bundle.
module.exports = {
  name: 'Zastęp',
  slug: 'zastep',
  version: require('../../package.json').version,
  scheme: 'zastep',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
