// Asset paths resolve against this directory, which is a separate Expo project.
const { expo } = JSON.parse(
  JSON.stringify(require('../app.json')).replaceAll('"./assets/', '"../assets/'),
);

module.exports = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: expo.icon },
  experiments: { typedRoutes: false },
};
