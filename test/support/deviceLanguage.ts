import { useLocales } from 'expo-localization';

/** Sets the device language that the next render reads. It is British English at the start of every test. */
export function setDeviceLanguage(languageTag: string) {
  jest.mocked(useLocales).mockReturnValue([{ languageTag }] as never);
}
