import path from 'node:path';

/** Returns the source map `sources` that are inside the project's dev/ directory. */
export function findDevModules(
  sources: string[],
  projectDirectory: string,
): string[] {
  return sources
    .map(source =>
      path.relative(projectDirectory, path.resolve(projectDirectory, source)),
    )
    .filter(relativePath => relativePath.startsWith(`dev${path.sep}`));
}
