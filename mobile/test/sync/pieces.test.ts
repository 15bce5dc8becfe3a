import { wardrobeOf } from '@lookbook/core/pieces/wardrobe';
import { expect, test } from 'vitest';
import { useServer } from '../../../server/test/support/use-server';
import { clientWithPhones, whileOffline } from './support/account';

const server = useServer();
const crop = { x: 0.25, y: 0, width: 0.5, height: 0.5 };
const names = ({ lookbook }) => wardrobeOf(lookbook.looks, lookbook.pieces).map(({ name }) => name);

test('a piece photographed offline shows at once, and arrives renamed and cropped', async () => {
  const { person, phone, other } = await clientWithPhones(server);
  await whileOffline(phone, async () => {
    await phone.editor.editPiece('Scarf', { standalone: true }, phone.draft().photoUri);
    await phone.editor.editPiece('Scarf', { name: 'Silk scarf' });
    await phone.editor.editPiece('Silk scarf', { picture: { crop }, category: 'top' });
    await phone.restart();
    expect(names(phone)).toEqual(['Silk scarf']);
    expect(phone.lookbook.pieces.get('silk scarf').imageKey).toMatch(/^outbox:/);
  });
  await expect.poll(() => phone.sync().then(() => phone.writes)).toEqual([]);
  await other.sync();
  const piece = other.lookbook.pieces.get('silk scarf');
  expect(piece).toMatchObject({ category: 'top', crop });
  expect(phone.lookbook.pieces).toEqual(other.lookbook.pieces);
  expect((await person.get(`/images/${piece.imageKey}`)).status).toBe(200);
});

test('a late picture follows a rename, and the old name can then be a new piece', async () => {
  const { phone, other, lookId } = await clientWithPhones(server);
  await phone.edit(lookId, { pieces: ['blazer'] });
  await phone.sync();
  await other.sync();
  await whileOffline(other, async () => {
    await other.editor.editPiece('blazer', { picture: { photoId: lookId, crop } });
    await phone.editor.editPiece('blazer', { name: 'navy blazer' });
    await phone.sync();
  });
  await other.sync();
  await other.editor.editPiece('Blazer', { standalone: true });
  await other.sync();
  await phone.sync();
  expect(names(phone)).toEqual(['navy blazer', 'Blazer']);
  expect([...phone.lookbook.pieces].map(([key, piece]) => [key, piece.crop]).sort()).toEqual([
    ['blazer', undefined],
    ['navy blazer', crop],
  ]);
});

test('a deletion can be undone until it is released', async () => {
  const { phone, other } = await clientWithPhones(server);
  await phone.editor.editPiece('hat', { standalone: true });
  const deletion = await phone.editor.deletePiece('hat');
  expect(names(phone)).toEqual([]);
  await phone.sync();
  await deletion.undo();
  await other.sync();
  expect([names(phone), names(other)]).toEqual([['hat'], ['hat']]);
  (await phone.editor.deletePiece('hat')).release();
  await phone.sync();
  await other.sync();
  expect(names(other)).toEqual([]);
});

test('a stray copy of a refused price undoes no later one, and Retry still sets it', async () => {
  const { phone, other, lookId } = await clientWithPhones(server);
  const price = priceCents => phone.editor.editPiece('hat', { priceCents, currency: 'USD' });
  const priceOnServer = () => other.sync().then(() => other.lookbook.pieces.get('hat').priceCents);
  phone.network.once('PATCH /pieces', 'repeated');
  await price(1000);
  await phone.sync();
  expect(phone.writes).toMatchObject([{ problem: { kind: 'refused' } }]);

  await phone.edit(lookId, { pieces: ['hat'] });
  await price(2000);
  await phone.sync();
  await phone.network.deliverLate();
  expect(await priceOnServer()).toBe(2000);

  await phone.editor.retry([phone.writes[0].id]);
  await phone.sync();
  expect(await priceOnServer()).toBe(1000);
});

test('a merge keeps the price of a piece that has meanwhile left its last Look', async () => {
  const { phone, other, lookId } = await clientWithPhones(server);
  await phone.edit(lookId, { pieces: ['mac', 'raincoat'] });
  await phone.editor.editPiece('raincoat', { priceCents: 9000, currency: 'EUR' });
  await phone.sync();
  await other.sync();
  await whileOffline(other, async () => {
    await other.editor.editPiece('mac', { name: 'raincoat' });
    await phone.edit(lookId, { pieces: ['mac'] });
    await phone.sync();
  });
  await other.sync();
  expect(names(other)).toEqual(['raincoat']);
  expect(other.lookbook.pieces.get('raincoat').priceCents).toBe(9000);
});
