import type { WearEntry } from '@lookbook/core/records/wear';
import { expect, type Page } from '@playwright/test';
import type { Person } from '../../server/test/support/caller';
import { idsOnScreen } from './gestures';

type WithId = { id: string };

export const tile = (page: Page, look: WithId) => page.getByTestId(`look-tile-${look.id}`);

export const expectGrid = (page: Page, looks: WithId[]) =>
  expect.poll(() => idsOnScreen(page)).toEqual(looks.map(look => look.id));

/** The server's wears, newest first. */
export const expectWornDays = (client: Person, days: string[]) =>
  expect
    .poll(async () => (await client.get('/wears')).body.wears.map((wear: WearEntry) => wear.wornOn))
    .toEqual(days);

export const expectOnServer = (client: Person, look: WithId, fields: Record<string, unknown>) =>
  expect.poll(async () => (await client.get(`/looks/${look.id}`)).body).toMatchObject(fields);
