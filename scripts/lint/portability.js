const NOT_IN_HERMES = 'Hermes, the engine on the phone, does not have this.';
const TESTS = ['**/*.test.*', '**/__tests__/**'];

const COLOUR = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(/i`;
const colourLiteral = {
  selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
  message: 'Colours come from the theme.',
};

const strayText = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=/./])',
  message: 'On the phone, text must be inside a Text.',
};

const clockReading = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'Core has no clock: take the time as a parameter.',
};

export const portabilityRules = [
  {
    files: ['{core,mobile}/src/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto'].map(name => ({ name, message: NOT_IN_HERMES })),
        ...['document', 'localStorage', 'indexedDB', 'Buffer'].map(name => ({
          name,
          message: 'The phone does not have this. Browser code belongs in a .web twin.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map(api => ({ ...api, message: NOT_IN_HERMES })),
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', clockReading] },
  },
  {
    files: ['mobile/src/{screens,components,navigation}/**', 'mobile/src/App.tsx'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', colourLiteral, strayText] },
  },
];
