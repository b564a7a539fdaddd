import { i18n } from '../../i18n/i18n';
import { ACTION_KEYS, getActionLabel } from './auditActions';

test.each(['en', 'fr'])('each audited action has a label in %s', language => {
  const t = i18n.getFixedT(language);

  const unlabelledKeys = ACTION_KEYS.filter(
    key => getActionLabel(t, key) === key,
  );

  expect(unlabelledKeys).toEqual([]);
});
