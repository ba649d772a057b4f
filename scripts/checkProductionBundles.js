import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;

/** Checks the output of `expo export --source-maps` for one platform, and returns its problems. */
async function findProblems(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  const sourceMapPath = path.join(bundleDirectory, sourceMapName);
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const { size } = await stat(sourceMapPath.replace(/\.map$/, ''));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  return [
    ...projectSources
      .filter((source) => /(^|\/)dev\//.test(source))
      .map((source) => `${platform} bundle contains ${source}`),
    ...(size > MAX_BUNDLE_BYTES
      ? [`${platform} bundle has ${size} bytes, expected at most ${MAX_BUNDLE_BYTES}`]
      : []),
  ];
}

const [exportDirectory] = process.argv.slice(2);
const problems = [
  ...(await findProblems(exportDirectory, 'ios')),
  ...(await findProblems(exportDirectory, 'android')),
];
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
