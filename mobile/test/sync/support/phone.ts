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
  restsUntil: null,
};

/** The app's real queue, saved copy and sync on a phone whose disk and network can be made to fail. */
export class Phone {
  disk = new Disk();
  network = new Network();
  today = '2026-06-01';
  state = {};
  rejections = [];

  constructor(serverUrl, { token, user }) {
    Object.assign(this, { serverUrl, token, user });
  }

  /** Opens the app from what the disk holds. Nothing is sent until `sync` or an edit. */
  async start() {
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
    this.state = { failure: null, lookbooks: {}, chats: {} };
    this.space = new AccountSpace(device, this.serverUrl, this.user.id);
    this.replica = await Replica.open({
      user: this.user,
      device,
      connection,
      space: this.space,
      today: () => this.today,
      onChange: change => life.dead || Object.assign(this.state, change),
    });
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

  get chat() {
    return this.state.chats[this.user.id];
  }

  look(id) {
    return this.lookbook.lookById.get(id);
  }

  draft(content = {}) {
    const photoUri = this.disk.pick(SMALL_PHOTO);
    return { id: this.disk.newId(), photoUri, content: { ...PLAIN_CONTENT, ...content } };
  }

  async addLook(content = {}, ownerId = this.user.id) {
    const draft = this.draft(content);
    await this.editor.addLooks(ownerId, [draft]);
    return draft.id;
  }

  edit(lookId, changes) {
    return this.editor.editLooks(this.user.id, [{ lookId, changes }]);
  }

  replaceCover(lookId, facts = {}) {
    const edit = { lookId, changes: {}, photoUri: this.draft().photoUri, ...facts };
    return this.editor.editLooks(this.user.id, [edit]);
  }

  addPhoto(lookId, facts = {}) {
    return this.editor.addPhoto(this.user.id, lookId, {
      photoUri: this.draft().photoUri,
      ...facts,
    });
  }

  async merge(...lookIds) {
    (await this.editor.mergeLooks([{ lookIds }])).release();
  }

  deleteLook(lookId) {
    return this.editor.deleteLooks(this.user.id, [lookId]);
  }
}
