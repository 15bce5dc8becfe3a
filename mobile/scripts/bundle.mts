// Everything of a release build that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

type Platform = 'ios' | 'android';
interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, NativeSources | null> }>;
}
interface NativeSources {
  podspecPath?: string;
  sourceDir?: string;
}

const PLATFORMS: Platform[] = ['ios', 'android'];
const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const mobile = path.resolve(import.meta.dirname, '..');
const output = path.join(mobile, 'build');
const packageFolder = (name: string) =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const reactNative = packageFolder('react-native');

function run(command: string, ...args: string[]): string {
  return execFileSync(command, args, { cwd: mobile, encoding: 'utf8', maxBuffer: Infinity });
}

const cli = (...args: string[]) => run(process.execPath, path.join(reactNative, 'cli.js'), ...args);
const report = (platform: Platform, line: string) => console.log(platform.padEnd(8) + line);

function reportFile(platform: Platform, file: string): void {
  const kilobytes = Math.round(statSync(file).size / 1024);
  report(platform, `${path.relative(path.dirname(mobile), file)} (${kilobytes} KB)`);
}

function checkAutolinking(platform: Platform, { dependencies }: Autolinking): void {
  const linked = Object.entries(dependencies).flatMap(([name, { platforms }]) => {
    const sources = platforms[platform];
    return sources ? [{ name, file: sources.podspecPath ?? sources.sourceDir ?? '' }] : [];
  });
  const missing = linked.find(({ file }) => !existsSync(file));
  if (missing) throw new Error(`${missing.name} has no ${platform} sources at ${missing.file}.`);
  if (linked.length === 0) throw new Error(`Autolinking found no library for ${platform}.`);
  report(platform, `autolinking found ${linked.length} libraries`);
}

function runCodegen(platform: Platform): void {
  const script = path.join(reactNative, 'scripts/generate-codegen-artifacts.js');
  const folder = path.join(output, platform, 'codegen');
  run(process.execPath, script, '-p', mobile, '-t', platform, '-o', folder, '--forceOutputPath');
  if (!existsSync(folder)) throw new Error(`Codegen wrote nothing for ${platform}.`);
  report(platform, 'codegen succeeded');
}

function bundle(platform: Platform): string {
  const folder = path.join(output, platform);
  const file = path.join(folder, platform === 'ios' ? 'main.jsbundle' : 'index.android.bundle');
  const flags = {
    platform,
    config: path.join(import.meta.dirname, 'metro/config.js'),
    dev: 'false',
    // As Xcode and Gradle do: Hermes compiles the bundle, so minifying it gains nothing.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': file,
    'assets-dest': folder,
  };
  cli('bundle', ...Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]));
  reportFile(platform, file);
  return file;
}

function compileBytecode(platform: Platform, source: string): void {
  const host = process.platform === 'darwin' ? 'darwin' : `${process.platform}-${process.arch}`;
  const binary = HERMESC[host];
  if (!binary) throw new Error(`React Native ships no Hermes compiler for ${host}.`);
  const file = `${source}.hbc`;
  const hermesc = path.join(packageFolder('hermes-compiler'), 'hermesc', binary);
  run(hermesc, '-emit-binary', '-O', '-w', '-out', file, source);
  reportFile(platform, file);
}

rmSync(output, { recursive: true, force: true });
process.env.SHARED_TRANSFORMS = path.join(output, 'transforms');
mkdirSync(process.env.SHARED_TRANSFORMS, { recursive: true });

const autolinking: Autolinking = JSON.parse(cli('config'));
for (const platform of PLATFORMS) {
  mkdirSync(path.join(output, platform));
  checkAutolinking(platform, autolinking);
  runCodegen(platform);
  compileBytecode(platform, bundle(platform));
}
