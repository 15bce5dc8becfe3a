import { setImmediate as quiet } from 'node:timers/promises';

/**
 * Lets several phones' calls through one at a time, in the order made, and each only when every
 * app has done all that it can without it. So a run depends on nothing but its steps.
 */
export class Wire {
  waiting = [];
  /** Every call that went, without its ids. */
  trace = [];

  join(phone, name) {
    phone.network.carry = (call, label) =>
      new Promise((resolve, reject) => {
        const go = () => call().then(resolve, reject);
        this.waiting.push({ go, label: `${name} ${label.replace(/[\da-f-]{36}/, 'id')}` });
      });
  }

  async pass(most = Infinity) {
    await quiet();
    for (let passed = 0; passed < most && this.waiting.length > 0; passed++) {
      const { go, label } = this.waiting.shift();
      this.trace.push(label);
      await go();
      await quiet();
    }
  }
}
