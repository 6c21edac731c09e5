import { findDevModules } from './findDevModules';

describe('findDevModules', () => {
  it('returns modules in dev/', () => {
    expect(
      findDevModules(['/app/index.js', '/app/dev/fakeBilling.ts'], '/app'),
    ).toEqual(['dev/fakeBilling.ts']);
  });

  it('ignores other directories named dev', () => {
    const sources = [
      '/dev/app/index.js',
      '/dev/app/node_modules/library/dev/index.js',
    ];
    expect(findDevModules(sources, '/dev/app')).toEqual([]);
  });
});
