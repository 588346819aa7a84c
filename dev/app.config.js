const { expo } = require('../app.json');

// Asset paths are relative to the project root, which here is dev/.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  experiments: { ...rootConfig.experiments, typedRoutes: false },
};
