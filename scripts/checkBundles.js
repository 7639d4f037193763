// Builds the release bundles as Xcode and Gradle do, without either, and checks what they hold.
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, statSync} = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'bundles');
const UNSHIPPED_DIRECTORIES = ['dev', 'test'];
const MAX_BYTECODE_BYTES = 6e6;

// Both native builds emit a source map, which moves the debug information out of the bytecode.
const HERMESC_FLAGS = ['-emit-binary', '-O', '-output-source-map', '-w'];

const HERMESC_PATHS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const runCommand = (file, args) =>
  execFileSync(file, args, {cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit']});

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const buildBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--assets-dest=${OUTPUT_DIRECTORY}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return {bundlePath, sourceMapPath};
};

const compileBytecode = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = require.resolve(HERMESC_PATHS[process.platform]);
  runCommand(hermescPath, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
};

const findUnshippedSources = sourceMapPath =>
  JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source => path.relative(PROJECT_ROOT, source))
    .filter(source => UNSHIPPED_DIRECTORIES.includes(source.split(path.sep)[0]));

const reportFailure = message => {
  console.error(message);
  process.exitCode = 1;
};

const checkBundle = platform => {
  const {bundlePath, sourceMapPath} = buildBundle(platform);
  const byteCount = statSync(compileBytecode(bundlePath)).size;
  const summary = `${platform}: ${formatMegabytes(byteCount)} of bytecode, target under ${formatMegabytes(MAX_BYTECODE_BYTES)}`;

  if (byteCount < MAX_BYTECODE_BYTES) {
    console.log(`${summary}: met`);
  } else {
    reportFailure(`${summary}: MISSED`);
  }
  for (const source of findUnshippedSources(sourceMapPath)) {
    reportFailure(`${platform}: the release bundle must not include ${source}`);
  }
};

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkBundle('ios');
checkBundle('android');
