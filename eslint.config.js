const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Browser globals that React Native defines too. */
const PORTABLE_GLOBALS = ['console', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
const DOM_GLOBALS = Object.keys(globals.browser).filter((name) => !PORTABLE_GLOBALS.includes(name));
const HERMES_MESSAGE = 'Hermes does not implement this.';

const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...DOM_GLOBALS.map((name) => ({
      name,
      message: 'The phone has no DOM and the app uses no network.',
    })),
    ...['FinalizationRegistry', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'fromAsync', 'formatToParts'].map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
    {
      object: 'Intl',
      allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
      message: HERMES_MESSAGE,
    },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
    {
      selector: 'JSXAttribute[name.name=/^aria-(live|modal)$/]',
      message: 'iOS ignores this prop. Use useAnnouncement or accessibilityViewIsModal.',
    },
    { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
    {
      selector: 'Property[key.name="fontWeight"], JSXAttribute[name.name="fontWeight"]',
      message: 'Each weight is its own fontFamily on the phone. Use a Text preset.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks imported names; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['index.ts', 'src/**'], ignores: ['**/*.test.*'], rules: phoneRules },
  // The system font, unlike a loaded one, takes fontWeight.
  { files: ['src/ui/fonts.ts'], rules: { 'no-restricted-syntax': 'off' } },
]);
