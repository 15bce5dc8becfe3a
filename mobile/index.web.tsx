import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import './web/page.css';
import { AppRegistry } from 'react-native';
import * as z from 'zod';
import { name } from './app.json';
import { App } from './src/App';
import { keepKeysWithLists, pressWithSpace } from './web/keys';

// Zod would try `eval`, which the page's security policy reports as an error.
z.config({ jitless: true });

keepKeysWithLists();
pressWithSpace();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

/** Late enough not to compete with the first screen. */
const KEEP_APP_AFTER_MS = 1000;

// Browsers offer service workers only over HTTPS and on localhost.
if (!__DEV__ && 'serviceWorker' in navigator) {
  setTimeout(() => {
    // This fails without a connection, and the next start tries again.
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  }, KEEP_APP_AFTER_MS);
}
