/** Configures the dev server only. Native projects are generated from the repository root. */
const { require: requireTypeScript } = require('tsx/cjs/api');

const { default: productionConfig } = requireTypeScript('../app.config.ts', module.filename);

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  web: { output: 'single' },
  experiments: { ...productionConfig.experiments, typedRoutes: false },
};
