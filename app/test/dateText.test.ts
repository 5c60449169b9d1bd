function loadModules(uses24hourClock: boolean) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock }] }));
  return {
    ...jest.requireActual<typeof import('../src/ui/fields/dateText')>('../src/ui/fields/dateText'),
    ...jest.requireActual<typeof import('../src/ui/format')>('../src/ui/format'),
  };
}

/** As Hermes does on iOS, the formatter ignores `calendar` and `numberingSystem`. */
function mockDeviceLocale(locale: string) {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (_, options) =>
        new DateTimeFormat(locale, { ...options, calendar: undefined, numberingSystem: undefined }),
    );
}

afterEach(() => jest.mocked(Intl.DateTimeFormat).mockRestore());

test.each([
  ['de-DE', 'DD.MM.YYYY'],
  ['th-TH', 'YYYY-MM-DD'],
  ['ar-EG', 'YYYY-MM-DD'],
])('in %s a date is typed as %s', (locale, expectedPattern) => {
  mockDeviceLocale(locale);
  expect(loadModules(false).getDatePattern()).toBe(expectedPattern);
});

describe('with the 24-hour setting on in a 12-hour locale', () => {
  beforeEach(() => mockDeviceLocale('en-US'));

  test('a time is typed on the 24-hour clock', () => {
    expect(loadModules(true).getDeviceClock()).toBe('24h');
  });

  test('a time is shown on the 24-hour clock', () => {
    expect(loadModules(true).formatTime(new Date(2024, 0, 1, 19, 30))).toBe('19:30');
  });
});
