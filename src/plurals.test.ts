// Hermes has no Intl.PluralRules. Without it, i18next knows only "one" and "other".
test("the phone's entry point brings plural rules to an engine that has none", () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  require('~/index.js');
  const { i18n } = require('~/locales');
  i18n.addResources('pl', 'translation', {
    guests_one: 'gość',
    guests_few: 'goście',
    guests_many: 'gości',
  });
  const said = [1, 3, 5].map((count) => i18n.t('guests', { lng: 'pl', count }));
  expect(said).toEqual(['gość', 'goście', 'gości']);
});
