import { NativeModules } from 'react-native';
import { getDevServerUrl } from './getDevServerUrl';

describe('getDevServerUrl', () => {
  it.each([
    [
      'http://10.0.2.2:8081/dev/index.bundle?platform=android',
      'http://10.0.2.2:8000',
    ],
    ['file:///Porelight.app/main.jsbundle', 'http://localhost:8000'],
  ])('maps the bundle URL %s to %s', (scriptURL, expected) => {
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({ scriptURL });
    expect(getDevServerUrl()).toBe(expected);
  });
});
