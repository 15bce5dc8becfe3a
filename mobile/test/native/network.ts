import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { WebSocket as NodeWebSocket } from 'ws';

const NodeFormData = FormData;
const watchers = new Set();
const sockets = new Set();

/** The phone's radio. Requests, downloads and sockets really go out while it is on. */
export const network = {
  online: true,

  setOnline(online) {
    network.online = online;
    if (!online) sockets.forEach(socket => socket.terminate());
    watchers.forEach(watcher => watcher(online));
  },
  /** What the OS may do to an app in the background: its sockets die, and it is never told. */
  dropSocketsSilently() {
    for (const socket of sockets)
      socket
        .removeAllListeners()
        .on('error', () => undefined)
        .terminate();
    sockets.clear();
  },
  watch(watcher) {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  },
  async fetch(url, options) {
    if (!network.online) throw new Error('The Internet connection appears to be offline.');
    return fetch(url, options);
  },
  reset() {
    watchers.clear();
    network.setOnline(false);
    network.online = true;
  },
};

export class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    sockets.add(this);
    this.on('close', () => sockets.delete(this));
    // Node throws an error that nobody listens for; a phone does not.
    this.on('error', () => undefined);
    if (!network.online) queueMicrotask(() => this.terminate());
  }
}

/** As on a phone, a file that is missing fails the request like a network error. */
function toMultipart(parts) {
  const form = new NodeFormData();
  for (const { fieldName, string, uri, name, type } of parts) {
    if (string !== undefined) form.append(fieldName, string);
    else form.append(fieldName, new Blob([readFileSync(fileURLToPath(uri))], { type }), name);
  }
  return form;
}

/** The native half of React Native's own XMLHttpRequest. */
export function createNetworkingModule(emit) {
  const running = new Map();
  let lastId = 0;

  async function perform(id, { method, url, headers, data, responseType }, signal) {
    const body = data.formData ? toMultipart(data.formData) : data.string;
    const sent = new Headers(headers);
    if (data.formData) {
      // Android builds the form with the type it is given, and writes the boundary itself.
      const type = sent.get('content-type') ?? 'multipart/form-data';
      if (!type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
      sent.delete('content-type');
    }
    const answer = await network.fetch(url, { method, headers: sent, body, signal });
    const bytes = Buffer.from(await answer.arrayBuffer());
    emit('didSendNetworkData', [id, 1, 1]);
    emit('didReceiveNetworkResponse', [id, answer.status, Object.fromEntries(answer.headers), url]);
    emit('didReceiveNetworkData', [
      id,
      bytes.toString(responseType === 'text' ? 'utf8' : 'base64'),
    ]);
  }

  function send(id, request) {
    const abort = new AbortController();
    const timer = request.timeout && setTimeout(() => abort.abort('timeout'), request.timeout);
    running.set(id, abort);
    perform(id, request, abort.signal)
      .then(() => null, String)
      .then(error => {
        clearTimeout(timer);
        running.delete(id);
        emit('didCompleteNetworkResponse', [id, error, abort.signal.reason === 'timeout']);
      });
  }

  const sendRequest = {
    ios(request, onCreated) {
      onCreated(++lastId);
      send(lastId, request);
    },
    android: (method, url, id, headers, data, responseType, _incremental, timeout) =>
      send(id, { method, url, headers, data, responseType, timeout }),
  }[Platform.OS];

  return { sendRequest, abortRequest: id => running.get(id)?.abort() };
}
