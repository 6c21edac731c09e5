import { NativeModules } from 'react-native';

const API_PORT = 8000;

/** Returns the API address on the computer from which Metro served the bundle. */
export function getDevServerUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const metroHost = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  return `http://${metroHost ?? 'localhost'}:${API_PORT}`;
}
