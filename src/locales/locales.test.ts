import en from './en.json';
import pl from './pl.json';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Lists each key, and each key paired with a variable that its text interpolates. */
function listSignatures(tree: object): string[] {
  const signatures = flattenTexts(tree).flatMap(([key, text]) => {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const variables = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    return [baseKey, ...variables.map((variable) => `${baseKey}:${variable}`)];
  });
  return [...new Set(signatures)].sort();
}

test('both locales have the same keys and variables', () => {
  expect(listSignatures(pl)).toEqual(listSignatures(en));
});

test.each([
  ['pl', pl, ['one', 'few', 'many', 'other']],
  ['en', en, ['one', 'other']],
])('every plural text of %s has all forms of the language', (_language, tree, forms) => {
  const keys = flattenTexts(tree).map(([key]) => key);
  const missingKeys = keys
    .filter((key) => key.endsWith('_one'))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});
