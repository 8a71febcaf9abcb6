import { defineStrings, i18n } from './i18n';

defineStrings('test', {
  stops_one: { en: '1 stop', de: '1 Halt' },
  stops_other: { en: '{{count}} stops', de: '{{count}} Halte' },
  towards: { en: 'To {{name}}', de: 'Nach {{name}}' },
});

it('selects plurals without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const texts = [1, 3].map((count) => i18n.t('stops', { ns: 'test', lng: 'de', count }));

  expect(texts).toEqual(['1 Halt', '3 Halte']);
});

it('keeps an inserted name as text', () => {
  const name = 'A & B <$t(stops_one)> {{count}}';

  expect(i18n.t('towards', { ns: 'test', name })).toBe(`To ${name}`);
});
