export { ensureWebBuild as default } from '../../scripts/setup.js';
