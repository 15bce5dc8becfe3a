import type { BrowserContext, ConsoleMessage, Page } from '@playwright/test';

/** Chromium itself logs each refused or dropped call. Those are the app's daily business. */
function isOrdinaryNetworkEvent(message: ConsoleMessage): boolean {
  const text = message.text();
  if (/^WebSocket connection to .* failed|net::ERR_INTERNET_DISCONNECTED/.test(text)) return true;
  // Going offline while the service worker is being fetched.
  if (text === 'An unknown error occurred when fetching the script.') return true;
  const failedCall = /^Failed to load resource: (net::|.* status of 4\d\d)/;
  return failedCall.test(text) && message.location().url.includes('/api/v1/');
}

/** Chromium logs nothing when a library catches what the page's security policy refused. */
export const logPolicyRefusals = (context: BrowserContext) =>
  context.addInitScript(() =>
    addEventListener('securitypolicyviolation', event =>
      console.error('Refused:', event.blockedURI),
    ),
  );

/** Collects what no test should meet: console errors, crashes and calls to an outside host. */
export class Faults {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  /** For a test that causes a fault on purpose. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  watch(context: BrowserContext): void {
    context.on('weberror', error => this.seen.push(`Uncaught: ${error.error().stack}`));
    context.on('console', message => {
      if (message.type() !== 'error' || isOrdinaryNetworkEvent(message)) return;
      this.seen.push(`Console error: ${message.text()} (${message.location().url})`);
    });
    context.on('request', request => this.checkHost(request.url()));
    const watchSockets = (page: Page) =>
      page.on('websocket', socket => this.checkHost(socket.url()));
    context.pages().forEach(watchSockets);
    context.on('page', watchSockets);
  }

  get unexpected(): string[] {
    return this.seen.filter(fault => !this.allowed.some(pattern => pattern.test(fault)));
  }

  private checkHost(url: string): void {
    if (!['', '127.0.0.1'].includes(new URL(url).hostname)) this.seen.push(`Outside host: ${url}`);
  }
}
