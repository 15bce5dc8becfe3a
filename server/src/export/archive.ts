import type { Readable } from 'node:stream';
import type { Account } from '../accounts/sessions';
import { type Context, reading } from '../context';
import { blobName } from '../images/store';
import { allLooks } from '../looks/records';
import { piecePrices } from '../pieces/records';
import { notTheSamePairs } from '../recognition/queries';
import { servicesOf } from '../styling/queries';
import { SYNCED_TYPES } from '../sync/types';
import { allWears } from '../wears/records';
import { csvTable, jsonArray, LOOK_CSV_COLUMNS, photoPath, WEAR_CSV_COLUMNS } from './formats';
import { isLost, notePhotoOf, reportLostPhotos } from './photos';
import { accountRecord } from './queries';
import { streamZip } from './zip-writer';

/** A ZIP of everything that the account holds, made while it is read. */
export function accountArchive(context: Context, account: Account): Readable {
  const scope = reading(context);
  const imageKeys = new Set<string>();

  async function* notingPhotos<Row extends object>(rows: AsyncIterable<Row>) {
    for await (const row of rows) {
      notePhotoOf(row, imageKeys);
      yield row;
    }
  }

  return streamZip(scope.now, async zip => {
    const record = await accountRecord(scope, account);
    if (record.stylistProfile?.photoKey) imageKeys.add(record.stylistProfile.photoKey);
    await zip.addText('account.json', [JSON.stringify(record, null, 2)]);
    await zip.addText('services.json', jsonArray(await servicesOf(scope, account)));
    await zip.addText('not-the-same.json', jsonArray(await notTheSamePairs(scope.db, account.id)));
    await zip.addText('piece-prices.json', jsonArray(await piecePrices(scope.db, account.id)));
    for (const { exported } of SYNCED_TYPES) {
      await zip.addText(exported.file, jsonArray(notingPhotos(exported.records(scope, account))));
    }
    await zip.addText(
      'looks.csv',
      csvTable(LOOK_CSV_COLUMNS, notingPhotos(allLooks(scope, account))),
    );
    await zip.addText('wears.csv', csvTable(WEAR_CSV_COLUMNS, allWears(scope, account)));
    const lost: string[] = [];
    for (const key of imageKeys) {
      const bytes = await context.blobs.get(blobName(key, 'full'));
      if (bytes) await zip.addStored(photoPath(key), bytes);
      else if (await isLost(context, key)) lost.push(key);
    }
    await reportLostPhotos(context, zip, lost);
  });
}
