import { Platform, Settings } from 'react-native';
import { getDeviceLanguage } from '../../src/store/contentFilters';

beforeEach(() => {
  jest.spyOn(Settings, 'get').mockReturnValue(['es-ES', 'en-GB']);
  const dateTimeFormat = new Intl.DateTimeFormat('it-IT');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(dateTimeFormat);
});

afterEach(() => jest.restoreAllMocks());

describe('getDeviceLanguage', () => {
  it('returns the first preferred language on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(getDeviceLanguage()).toBe('es');
  });

  it("returns the default locale's language on Android", () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(getDeviceLanguage()).toBe('it');
  });
});
