// npm runs this before it packs, which it also does to install from a git URL.
import { ensurePackages, ensureServerBuild, ensureWebBuild } from '../setup.js';

// It runs after `npm ci` too, where each command builds what it needs when it needs it.
if (process.env.npm_command !== 'ci') {
  // `npm pack --dry-run` would pass its flag on to the install.
  delete process.env.npm_config_dry_run;
  ensurePackages();
  ensureServerBuild();
  ensureWebBuild();
}
