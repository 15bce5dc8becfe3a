import { randomUUID } from 'node:crypto';
import { NO_TAGS } from '@lookbook/core/looks/tags';
import sharp from 'sharp';
import { connect } from '#/api/http';
import { AccountSpace } from '#/device/storage/account-space';
import { Replica } from '#/sync/replica';
import { Disk } from './disk';
import { Network } from './network';

const SMALL_PHOTO = await sharp({
  create: { width: 12, height: 16, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

const PLAIN_CONTENT = {
  ...NO_TAGS,
  occasionTags: ['work'],
  kind: 'flatlay',
  pieces: [],
  notes: '',
  favourite: false,
  archived: false,
};

/** The app's real queue, saved copy and sync on a phone whose disk and network can be made to fail. */
export class Phone {
  disk = new Disk();
  network = new Network();
  state = {};
  rejections = [];

  constructor(serverUrl, { token, user }) {
    Object.assign(this, { serverUrl, token, user });
  }

  /** Opens the app from what the disk holds. Nothing is sent until `sync` or an edit. */
  async start({ readCopyAfter } = {}) {
    const life = { dead: false };
    life.check = () => {
      if (life.dead) throw new Error('The app was killed');
    };
    this.life = life;
    const connection = connect(this.serverUrl, {
      token: () => this.token,
      onRejected: (_token, epoch) => this.rejections.push(epoch),
    });
    connection.http.defaults.adapter = this.network.adapter(life);
    const device = this.disk.device(life, this.network.download);
    this.state = { failure: null };
    this.space = new AccountSpace(device, this.serverUrl, this.user.id);
    this.replica = await Replica.open({
      user: this.user,
      device,
      connection,
      space: this.space,
      onChange: change => life.dead || Object.assign(this.state, change),
    });
    const read = this.replica.readOwnCopy(readCopyAfter);
    if (!readCopyAfter) await read;
    return this;
  }

  kill() {
    this.life.dead = true;
    void this.replica?.close();
  }

  /** The app dies just before the first disk operation that matches. */
  killAt(matches) {
    this.disk.onOperation = operation => {
      if (!matches(operation)) return;
      this.disk.onOperation = () => {};
      this.kill();
    };
  }

  async restart() {
    this.kill();
    return this.start();
  }

  sync() {
    return this.replica.sync();
  }

  get editor() {
    return this.replica.editor;
  }

  get writes() {
    return this.state.writes;
  }

  get problems() {
    return this.writes.flatMap(write => write.problem ?? []);
  }

  get lookbook() {
    return this.state.lookbooks[this.user.id];
  }

  look(id) {
    return this.lookbook.lookById.get(id);
  }

  draft(content = {}) {
    const photoUri = this.disk.pick(SMALL_PHOTO);
    return { id: randomUUID(), photoUri, content: { ...PLAIN_CONTENT, ...content } };
  }

  async addLook(content = {}, ownerId = this.user.id) {
    const draft = this.draft(content);
    await this.editor.addLooks(ownerId, [draft]);
    return draft.id;
  }

  edit(lookId, changes) {
    return this.editor.editLooks(this.user.id, [{ lookId, changes }]);
  }

  deleteLook(lookId) {
    return this.editor.deleteLooks(this.user.id, [lookId]);
  }
}
