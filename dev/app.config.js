// Asset paths resolve against this directory, which is a separate Expo project.
const appJson = JSON.stringify(require('../app.json'));
const { expo } = JSON.parse(appJson.replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: expo.icon },
  experiments: { typedRoutes: false },
};
