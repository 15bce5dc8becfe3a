import { ensurePackages } from './setup.js';

ensurePackages();
