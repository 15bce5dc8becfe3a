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

// Each group lists its longest stages first, so that the short ones fill the gaps.
const WITHOUT_A_SERVER = {
  sqlite: call('ensureInstalled', 'setup.js'),
  bundle: all && script('bundle'),
  // One after the other, since apt-get runs only one install at a time.
  programs: [
    call('chromiumOptions', 'chromium.ts'),
    ...(all ? [call('installPrograms', 'scale/programs.ts')] : []),
  ].join(' && '),
  lint: script('lint'),
  types: script('typecheck'),
  // Here, so that two suites never build the same files at once.
  build: `${call('ensureServerBuild', 'setup.js')} && ${call('ensureWebBuild', 'setup.js')}`,
};

const SUITES = {
  // A browser test spends part of its time waiting, so this suite gets more than its half.
  browser: script('test:browser', `--workers=${share(3 / 4)}`),
  phone: script('test:phone', `--maxWorkers=${share(1 / 2)}`),
  unit: script('test:unit', `--maxWorkers=${share(1 / 2)}`),
  scale: all && script('test:scale', `--maxWorkers=${share(1 / 2)}`),
  package: all && script('test:package'),
};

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

const passed = (await passes(WITHOUT_A_SERVER, Math.max(cores, 3))) && (await passes(SUITES, 2));
process.exitCode = passed ? 0 : 1;
