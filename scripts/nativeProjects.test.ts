import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import appConfig from '../app.json';

function runIosReleaseCheck(apiUrl: string) {
  const env = {
    ...process.env,
    CONFIGURATION: 'Release',
    PORELIGHT_API_URL: apiUrl,
  };
  return spawnSync('sh', ['ios/configure-network.sh'], {
    env,
    encoding: 'utf8',
  });
}

describe('iOS project', () => {
  it('has the version in app.json', () => {
    const project = readFileSync(
      'ios/Porelight.xcodeproj/project.pbxproj',
      'utf8',
    );
    const versions = [...project.matchAll(/MARKETING_VERSION = (.+);/g)].map(
      match => match[1],
    );
    expect(versions).toEqual([appConfig.version, appConfig.version]);
  });

  it('accepts an https API address in a release build', () => {
    expect(runIosReleaseCheck('https://api.example.com').status).toBe(0);
  });

  it.each(['', 'https://', 'http://api.example.com'])(
    'rejects the API address "%s" in a release build',
    apiUrl => {
      const { status, stderr } = runIosReleaseCheck(apiUrl);
      expect(status).toBe(1);
      expect(stderr).toContain('PORELIGHT_API_URL must be an https URL');
    },
  );
});
