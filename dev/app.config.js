const { name, slug, scheme, version, userInterfaceStyle, backgroundColor } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
