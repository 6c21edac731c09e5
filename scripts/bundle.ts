/** Builds the release bundles into build/ and compiles them with Hermes. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevModules } from './findDevModules';

const projectDirectory = path.resolve(__dirname, '..');

const hermescPaths: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // The native builds do not minify Hermes input either.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devModules = findDevModules(sources, projectDirectory);
  if (devModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains modules from dev/: ${devModules.join(', ')}`,
    );
  }

  const hermescPath = path.join(
    projectDirectory,
    `node_modules/hermes-compiler/hermesc/${hermescPaths[process.platform]}`,
  );
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${formatFileSize(bytecodePath)} of Hermes bytecode, ${sources.length} modules`,
  );
}

buildBundle('android');
buildBundle('ios');
