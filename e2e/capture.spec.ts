import {
  addLooks,
  countTaps,
  daysAgo,
  expect,
  expectAccessible,
  photoFile,
  pickFiles,
  tap,
  test,
} from './support';
import { addFromLibrary, notAPhoto, savedLooks } from './support/capture';

test('acceptance check 1: a first Look tagged "work" appears as "Never worn", in 5 taps', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await expect(page.getByTestId('lookbook-empty')).toContainText('Add your first Look');

  const taps = await countTaps(page, async () => {
    await addFromLibrary(page, undefined, 'lookbook-add-first');
    await tap(page, 'look-form-tag-work', 'look-form-save');
  });

  const systemPicker = 1;
  expect(taps + systemPicker).toBe(5);
  const [look] = await savedLooks(client, 1);
  expect(look.occasionTags).toEqual(['work']);
  await expect(page.getByTestId(`look-tile-${look.id}`)).toContainText('Never worn');
  await expect(page.getByTestId('draft-continue')).toBeHidden();
});

test('acceptance check 2: Save stays disabled with no tag, and says what is missing', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client, '/look-form');
  const save = page.getByTestId('look-form-save');
  const missing = page.getByTestId('look-form-missing');
  await expect(missing).toHaveText('Add a photo and at least one tag to save.');

  await pickFiles(page, 'look-form-library', [await photoFile()]);
  await expect(page.getByTestId('look-form-photo')).toBeVisible();
  await page.getByTestId('look-form-tag-custom-input').fill(' , ');
  await expect(missing).toHaveText('Add at least one tag to save.');
  await expect(save).toBeDisabled();
  await expectAccessible(page);

  await tap(page, 'look-form-tag-cosy');
  await expect(save).toBeEnabled();
  await tap(page, 'look-form-tag-cosy');
  await expect(save).toBeDisabled();
});

for (const [kind, camera] of [
  ['selfie', 'user'],
  ['flatlay', 'environment'],
]) {
  test(`${kind} opens the ${camera} camera, for a retake too, and sets the kind`, async ({
    page,
    client,
    openAs,
  }) => {
    const shoot = async (testId: string, photo: number) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, testId)]);
      expect(await chooser.element().getAttribute('capture')).toBe(camera);
      await chooser.setFiles([await photoFile(photo)]);
    };
    await openAs(client);
    await tap(page, 'lookbook-add');
    await expectAccessible(page);
    await shoot(`add-look-${kind}`, 0);
    await expect(page.getByTestId(`look-form-kind-${kind}`)).toBeChecked();
    const shown = page.getByTestId('look-form-photo').locator('img');
    const first = await shown.getAttribute('src');

    await shoot('look-form-camera', 1);
    await expect(shown).not.toHaveAttribute('src', first);
    await tap(page, 'look-form-tag-work', 'look-form-save');
    const lastWornAt = kind === 'selfie' ? daysAgo(0) : null;
    await expect.poll(() => savedLooks(client, 1)).toMatchObject([{ kind, lastWornAt }]);
  });
}

test('saves every field, text that was not yet added as a chip, and a wear for today', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await addFromLibrary(page);
  await tap(page, 'look-form-kind-flatlay', 'look-form-wearing', 'look-form-tag-cool');
  const custom = page.getByTestId('look-form-tag-custom-input');
  await custom.fill('  Paris   trip, WORK');
  await custom.press('Enter');
  await expect(custom).toBeFocused();
  await expect(page.getByTestId('look-form-tag-work')).toBeChecked();
  await custom.fill('paris trip, <b>été</b> 🌞');
  await page.getByTestId('look-form-pieces-input').fill('black blazer');
  await page.getByTestId('look-form-notes').fill('Roll the sleeves 👍\nTwice.');
  await expect(page.getByTestId('look-form-notes-counter')).toHaveText('25 / 2,000');
  await tap(page, 'look-form-save');

  await expect
    .poll(() => savedLooks(client, 1))
    .toMatchObject([
      {
        kind: 'flatlay',
        occasionTags: ['work'],
        weatherTags: ['cool'],
        customTags: ['Paris trip', '<b>été</b> 🌞'],
        pieces: ['black blazer'],
        notes: 'Roll the sleeves 👍\nTwice.',
        lastWornAt: daysAgo(0),
      },
    ]);
});

test("completes tags and pieces from the lookbook's own, ignoring case and accents", async ({
  page,
  client,
  openAs,
}) => {
  await addLooks(client, [{ tags: ['Café day', 'gym'], pieces: ['Black blazer', 'white shirt'] }]);
  await openAs(client);
  await addFromLibrary(page);
  await page.getByTestId('look-form-tag-custom-input').fill('CAFE');
  await expect(page.getByTestId('look-form-tag-custom-suggestion-gym')).toBeHidden();
  await page.getByTestId('look-form-pieces-input').fill('blaz');
  await tap(
    page,
    'look-form-tag-custom-suggestion-Café day',
    'look-form-pieces-suggestion-Black blazer',
    'look-form-pieces-suggestion-white shirt',
    'look-form-pieces-chosen-white shirt',
  );
  await expectAccessible(page);
  await tap(page, 'look-form-save');

  const [, added] = await savedLooks(client, 2);
  expect(added).toMatchObject({ customTags: ['Café day'], pieces: ['Black blazer'] });
});

test('names the limit that text passes, and keeps the text', async ({ page, client, openAs }) => {
  const list = (count: number) => Array.from({ length: count }, (_, n) => `name ${n}`).join(', ');
  await openAs(client);
  await addFromLibrary(page);
  await tap(page, 'look-form-tag-work');
  for (const [field, tooMuch, most, message] of [
    ['tag-custom-input', 'x'.repeat(31), '👗'.repeat(30), 'A tag can have at most 30 characters.'],
    ['tag-custom-input', list(11), list(10), 'A Look can have at most 10 custom tags.'],
    [
      'pieces-input',
      'x'.repeat(41),
      'x'.repeat(40),
      "A piece's name can have at most 40 characters.",
    ],
    ['pieces-input', list(13), list(12), 'A Look can have at most 12 pieces.'],
    ['notes', 'x'.repeat(2001), '👗'.repeat(2000), 'Notes can have at most 2000 characters.'],
  ]) {
    const input = page.getByTestId(`look-form-${field}`);
    await input.fill(tooMuch);
    await expect(page.getByTestId(`look-form-${field}-error`)).toHaveText(message);
    await expect(page.getByTestId('look-form-missing')).toHaveText(message);
    await expect(page.getByTestId('look-form-save')).toBeDisabled();
    await expect(input).toHaveValue(tooMuch);
    await input.fill(most);
    await expect(page.getByTestId('look-form-save')).toBeEnabled();
  }
  await tap(page, 'look-form-save');
  const [look] = await savedLooks(client, 1);
  expect([look.customTags.length, look.pieces.length]).toEqual([10, 12]);
});

test('a replacement that cannot be used is named, and the earlier photo stays', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await addFromLibrary(page);
  await expect(page.getByTestId('look-form-photo')).toBeVisible();
  await pickFiles(page, 'look-form-library', [notAPhoto()]);
  await expect(page.getByTestId('photo-problem')).toHaveText(
    "receipt.jpg isn't a picture, or is damaged.",
  );
  await expect(page.getByTestId('look-form-photo')).toBeVisible();
  await tap(page, 'look-form-tag-work', 'look-form-save');
  await savedLooks(client, 1);
});

test.describe('editing', () => {
  test('changes every field and the photo', async ({ page, client, openAs }) => {
    const [look] = await addLooks(client, [
      { tags: ['work', 'gym'], pieces: ['belt'], notes: 'Old', favourite: true },
    ]);
    await openAs(client, `/looks/${look.id}`);
    await tap(page, 'look-edit');
    await expect(page.getByTestId('look-form-wearing')).toBeHidden();
    await pickFiles(page, 'look-form-library', [await photoFile(3)]);
    await tap(page, 'look-form-kind-selfie', 'look-form-tag-work', 'look-form-tag-evening');
    await tap(page, 'look-form-tag-custom-chosen-gym', 'look-form-pieces-chosen-belt');
    await page.getByTestId('look-form-notes').fill('New');
    await tap(page, 'look-form-save');

    await expect(page.getByTestId('look-notes')).toContainText('New');
    await expect
      .poll(() => savedLooks(client, 1))
      .toMatchObject([
        {
          imageKey: expect.not.stringContaining(look.imageKey),
          kind: 'selfie',
          occasionTags: ['evening'],
          customTags: [],
          pieces: [],
          notes: 'New',
          favourite: true,
        },
      ]);
  });

  test('leaves alone what another device changed while the form was open', async ({
    page,
    client,
    openAs,
  }) => {
    const [look] = await addLooks(client, [{ notes: 'Old' }]);
    await openAs(client, `/look-form?lookId=${look.id}`);
    await tap(page, 'look-form-tag-cosy');
    const elsewhere = { notes: 'From the tablet', weatherTags: ['cold'], favourite: true };
    await Promise.all([
      page.waitForResponse(/\/sync/),
      client.patch(`/looks/${look.id}`, elsewhere),
    ]);
    await tap(page, 'look-form-save');

    await expect
      .poll(() => savedLooks(client, 1))
      .toMatchObject([{ ...elsewhere, moodTags: ['cosy'] }]);
  });

  test('does not overwrite notes that changed elsewhere meanwhile', async ({
    page,
    client,
    openAs,
  }) => {
    const [look] = await addLooks(client, [{ notes: 'Old' }]);
    await openAs(client, `/look-form?lookId=${look.id}`);
    await page.getByTestId('look-form-notes').fill('Mine');
    await Promise.all([
      page.waitForResponse(/\/sync/),
      client.patch(`/looks/${look.id}`, { notes: 'Theirs' }),
    ]);
    const [answer] = await Promise.all([
      page.waitForResponse(response => response.request().method() === 'PATCH'),
      tap(page, 'look-form-save'),
    ]);

    expect(answer.request().postDataJSON()).toMatchObject({ notes: 'Mine', baseNotes: 'Old' });
    expect(answer.status()).toBe(409);
  });

  test('keeps what was typed in view when the Look is deleted elsewhere', async ({
    page,
    client,
    openAs,
  }) => {
    const [look] = await addLooks(client, [{}]);
    await openAs(client, `/look-form?lookId=${look.id}`);
    await page.getByTestId('look-form-notes').fill('A long thought');
    await client.delete(`/looks/${look.id}`);
    await expect(page.getByTestId('look-form-missing')).toContainText('has been deleted');
    await expect(page.getByTestId('look-form-notes')).toHaveValue('A long thought');
  });

  test('Delete asks first, then returns to the Lookbook', async ({ page, client, openAs }) => {
    const [look] = await addLooks(client, [{ wornOn: [daysAgo(2)] }]);
    await openAs(client);
    await tap(page, `look-tile-${look.id}`, 'look-edit', 'look-form-tag-cosy', 'look-form-delete');
    await expect(page.getByTestId('delete-dialog')).toContainText('1 wear');
    await tap(page, 'delete-dialog-cancel');
    await expect(page.getByTestId('delete-dialog')).toBeHidden();
    await savedLooks(client, 1);

    await tap(page, 'look-form-delete', 'delete-dialog-confirm');
    await expect(page.getByTestId('lookbook-empty')).toBeVisible();
    await expect(page.getByTestId('draft-continue')).toBeHidden();
    await savedLooks(client, 0);
  });
});
