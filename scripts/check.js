// npm test [-- --all]: runs the checks side by side, and prints how long each took.
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { ensurePackages, ROOT } from './setup.js';

const { all } = parseArgs({ options: { all: { type: 'boolean' } } }).values;
const cores = availableParallelism();
const share = part => Math.ceil(cores * part);

const script = (name, ...args) => `npm run --silent ${name} -- ${args.join(' ')}`;
const call = (name, file) =>
  `node --import tsx --input-type=module -e "(await import('./scripts/${file}')).${name}()"`;

const ON_THE_SOURCES = {
  bundle: all && script('bundle'),
  lint: script('lint'),
  types: script('typecheck'),
};

const FOR_THE_SUITES = {
  sqlite: call('ensureInstalled', 'setup.js'),
  // One after the other, since apt-get runs only one install at a time.
  programs: [
    call('chromiumOptions', 'chromium.ts'),
    ...(all ? [call('installPrograms', 'scale/programs.ts')] : []),
  ].join(' && '),
  // Here, so that two suites never build the same files at once.
  build: `${call('ensureServerBuild', 'setup.js')} && ${call('ensureWebBuild', 'setup.js')}`,
};

// Each worker compiles the code anew, so most suites get few, and those with one start first.
// The browser's comes last and gets many: its tests often wait, and keep every core busy to the end.
const SUITES = {
  phone: script('test:phone', `--maxWorkers=${share(1 / 4)}`),
  package: all && script('test:package'),
  scale: all && script('test:scale', `--maxWorkers=${share(1 / 2)}`),
  unit: script('test:unit', `--maxWorkers=${share(1 / 2)}`),
  browser: script('test:browser', `--workers=${share(3 / 2)}`),
};

// Compilers make short-lived objects, and with more room for those Node collects far less often.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

ensurePackages();
const { concurrently } = await import('concurrently');

/** Runs every stage, whichever fail. Each one's output is printed in one piece. */
function passes(stages, maxProcesses) {
  const commands = Object.entries(stages)
    .filter(([, command]) => command)
    .map(([name, command]) => ({ name, command }));
  const { result } = concurrently(commands, {
    cwd: ROOT,
    maxProcesses,
    group: true,
    timings: true,
  });
  // It counts an interrupted stage as passed.
  return result.then(
    ends => ends.length === commands.length && !ends.some(end => end.killed),
    () => false,
  );
}

const results = await Promise.all([
  passes(ON_THE_SOURCES, 2),
  passes(FOR_THE_SUITES).then(ready => ready && passes(SUITES, 3)),
]);
process.exitCode = results.every(Boolean) ? 0 : 1;
