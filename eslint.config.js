const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const featureZones = readdirSync('src/features').map((feature) => ({
  target: ['src/app/**', `src/features/!(${feature})/**`],
  from: `src/features/${feature}`,
  except: ['index.ts'],
  message: 'Import a feature through its index.ts.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'dev/public/vendor',
    'server/.venv',
    'server/src/waypost/portfolio/static',
  ]),
  expoConfig,
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.ts', 'src'], from: 'dev' },
            { target: ['src/features', 'src/shared', 'src/lib'], from: 'src/app' },
            { target: ['src/shared', 'src/lib'], from: 'src/features' },
            ...featureZones,
          ],
        },
      ],
    },
  },
  {
    // TypeScript checks these, without parsing every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
]);
