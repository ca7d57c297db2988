import { deviceLocale } from './deviceLocale';

afterEach(() => jest.restoreAllMocks());

test('reads the default locale on each call, because Android changes it in a running process', () => {
  const [englishFormat, hindiFormat] = [new Intl.DateTimeFormat('en-IN'), new Intl.DateTimeFormat('hi-IN')];
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(englishFormat).mockReturnValueOnce(hindiFormat);

  expect([deviceLocale.getLanguageTag(), deviceLocale.getLanguageTag()]).toEqual(['en-IN', 'hi-IN']);
});
