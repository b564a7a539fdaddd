import { readFileSync } from 'node:fs';
import { i18n } from '../../i18n/i18n';
import { getProblemTitle } from './problemText';

function listApiCodes() {
  const types = readFileSync('src/api/schema.gen.d.ts', 'utf8');
  return types.match(/ImportProblemCode:([^;]+);/)[1].match(/\w+/g);
}

test.each(['en', 'fr'])(
  'each problem code of the API has a title in %s',
  language => {
    const t = i18n.getFixedT(language);

    const untranslatedCodes = listApiCodes().filter(code =>
      getProblemTitle(t, { code, field: 'address' }).includes('problems.codes'),
    );

    expect(untranslatedCodes).toEqual([]);
  },
);
