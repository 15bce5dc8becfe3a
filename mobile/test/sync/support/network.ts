import axios, { AxiosError, CanceledError } from 'axios';

const realHttp = axios.getAdapter('http');
const noAnswer = config => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

function answerWith(config, status, data) {
  const response = { status, data, config, headers: {} };
  if (status < 300) return response;
  throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
}

const errorBody = code => JSON.stringify({ error: { code, message: 'Try again later.' } });

/** Each takes a call, and `deliver`, which sends it to the real server. */
const FAULTS = {
  dropped: config => Promise.reject(noAnswer(config)),
  answerLost: async (config, deliver) => {
    await deliver().catch(() => {});
    throw noAnswer(config);
  },
  delayed: (config, deliver, network) => {
    network.late.push(deliver);
    throw noAnswer(config);
  },
  repeated: (_config, deliver, network) => {
    network.late.push(deliver);
    return deliver();
  },
  withoutPhotos: async (config, deliver) => {
    const { photos: _photos, ...page } = JSON.parse((await deliver()).data);
    return answerWith(config, 200, JSON.stringify(page));
  },
  portal: config => answerWith(config, 200, '<html>Accept the terms to go online</html>'),
  portalRefusal: config => answerWith(config, 401, '<html>Sign in to the Wi-Fi</html>'),
  proxyLimit: config => answerWith(config, 413, '<html>Request Entity Too Large</html>'),
  tooFast: config => answerWith(config, 429, errorBody('too_fast')),
  serverError: config => answerWith(config, 503, errorBody('unavailable')),
};

/** What lies between one device and the real server. */
export class Network {
  offline = false;
  /** Calls that are stuck on their way, and reach the server at `deliverLate`. */
  late = [];
  /** Every write arrives a second time, late. */
  repeatsAll = false;
  delivered = [];
  /** Every call that the device made, as "POST /looks". */
  calls = [];
  planned = [];
  /** Runs each call. A `Wire` can take this over, to let them through one at a time. */
  carry = call => call();

  /** The next call that starts with `prefix` meets the fault. */
  once(prefix, fault) {
    this.planned.push({ prefix, fault });
  }

  faultFor(call) {
    const index = this.planned.findIndex(({ prefix }) => call.startsWith(prefix));
    if (index < 0) return this.repeatsAll && !call.startsWith('GET') ? 'repeated' : undefined;
    const { fault } = this.planned.splice(index, 1)[0];
    return typeof fault === 'function' ? fault() : fault;
  }

  /** Holds the next such call in flight. Resolves with the function that lets it go on. */
  hold(prefix) {
    return new Promise(held =>
      this.once(prefix, () => new Promise(release => held(() => release()))),
    );
  }

  /** Waits for the calls of a killed app too: they still reach the server. */
  idle() {
    return Promise.allSettled(this.delivered.splice(0));
  }

  /** The oldest arrives last, which is the order that does most harm. */
  async deliverLate() {
    for (const deliver of this.late.splice(0).reverse()) await deliver().catch(() => {});
  }

  adapter(life) {
    return async config => {
      life.check();
      const call = `${config.method.toUpperCase()} ${config.url}`;
      this.calls.push(call);
      return new Promise((resolve, reject) => {
        const abort = () => reject(new CanceledError());
        config.signal.addEventListener('abort', abort);
        this.carry(() => this.answer(call, config), call)
          .then(resolve, reject)
          .finally(() => config.signal.removeEventListener('abort', abort));
      });
    };
  }

  async answer(call, config) {
    const fault = this.offline ? 'dropped' : await this.faultFor(call);
    const deliver = () => {
      const answer = realHttp({ ...config, signal: undefined, proxy: false });
      this.delivered.push(answer);
      return answer;
    };
    return fault ? FAULTS[fault](config, deliver, this) : deliver();
  }

  download = ({ url, headers }) =>
    this.carry(async () => {
      if (this.offline) throw new Error('Offline');
      const answer = await fetch(url, { headers });
      const bytes = await answer.arrayBuffer();
      return { status: answer.status, headers: answer.headers, arrayBuffer: () => bytes };
    }, 'GET image');
}
