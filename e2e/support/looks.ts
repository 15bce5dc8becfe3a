import type { NewLook } from '@lookbook/core/api/looks';
import { addDays, type CalendarDate } from '@lookbook/core/dates';
import { tagsFromNames } from '@lookbook/core/looks/tags';
import type { Look } from '@lookbook/core/records/look';
import type { WearEntry } from '@lookbook/core/records/wear';
import type { Page } from '@playwright/test';
import { CLIENT_OUTFITS, type Outfit } from '../../demo/outfits';
import { photoOf } from '../../demo/photos';
import { addOutfit } from '../../demo/seed-lookbook';
import type { Person } from '../../server/test/support/caller';

const OUTFITS = CLIENT_OUTFITS.staple;
const outfitNumber = (index: number) => OUTFITS[index % OUTFITS.length] as Outfit;

/** The test browser's calendar is in UTC. */
export const daysAgo = (days: number): CalendarDate =>
  addDays(new Date().toISOString().slice(0, 10), -days);

interface LookPlan extends Partial<NewLook> {
  /** Built-in and custom tags together. */
  tags?: string[];
  wornOn?: CalendarDate[];
}

/** More Looks than this are there to fill a list, and a small plain photo does for them. */
const MOST_DRAWN = 8;

/** Adds Looks in order, each with a photo and its wears. */
export async function addLooks(author: Person, plans: LookPlan[]) {
  const looks: (Look & { wears: WearEntry[] })[] = [];
  for (const { tags = ['work'], wornOn = [], ...fields } of plans) {
    const content = { pieces: [], notes: '', ...tagsFromNames(tags), ...fields };
    const look: Look =
      plans.length > MOST_DRAWN
        ? await author.addLook(content)
        : await addOutfit(author, outfitNumber(looks.length), content);
    const wears: WearEntry[] = [];
    for (const day of wornOn) wears.push(await author.logWear(look.id, day));
    looks.push({ ...look, wears });
  }
  return looks;
}

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const photoFile = async (index = 0): Promise<PhotoFile> => ({
  name: `look-${index}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await photoOf(outfitNumber(index)),
});

/** Taps the control that opens the system's picker, and picks these files in it. */
export async function pickFiles(page: Page, testId: string, files: PhotoFile[] | string[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId(testId).click(),
  ]);
  await chooser.setFiles(files);
}
