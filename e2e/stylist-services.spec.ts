import { QUIZ_QUESTIONS } from '@lookbook/core/stylists/quiz-questions';
import { quizAnswers } from '../server/test/support/services';
import {
  addLooks,
  book,
  expect,
  expectAccessible,
  idsOnScreen,
  pair,
  photoFile,
  pickFiles,
  signUpStylist,
  storedIn,
  takeQuiz,
  test,
} from './support';

/** Picks the first option of every question from this one on, and stops before sending. */
async function answerQuiz(page, from = 0) {
  for (const [step, { options }] of [...QUIZ_QUESTIONS.entries()].slice(from)) {
    await expect(page.getByTestId('quiz-count')).toHaveText(`Question ${step + 1} of 10`);
    await page.getByTestId(`quiz-option-${options[0].id}`).click();
    if (step < QUIZ_QUESTIONS.length - 1) await page.getByTestId('quiz-next').click();
  }
}

test('acceptance check 9: the quiz lists both available stylists with scores, higher first', async ({
  page,
  server,
  client,
  openAs,
  openDevice,
}) => {
  const [distant, alike] = [await signUpStylist(server), await signUpStylist(server)];
  await takeQuiz(distant, { ...quizAnswers(0), budget: ['designer'], fit: ['close'] });
  await takeQuiz(alike, quizAnswers(0));
  await alike.patch('/me/profile', { bio: 'Quiet clothes.', specialties: ['Capsules'] });
  const stylistPage = await openDevice(alike);
  await expect(stylistPage.getByTestId('clients-empty')).toBeVisible();

  await openAs(client);
  await page.getByTestId('nav-my-stylist').click();
  await page.getByTestId('stylist-take-quiz').click();
  await answerQuiz(page);
  await expectAccessible(page);
  await page.getByTestId('quiz-submit').click();

  await expect.poll(() => idsOnScreen(page, 'match-score-')).toEqual([alike.id, distant.id]);
  await expect(page.getByTestId(`match-score-${distant.id}`)).toHaveText(/^\d\d% match$/);
  for (const shown of ['100% match', 'Quiet clothes.', 'Capsules', '$150 for 1 Look']) {
    await expect(page.getByTestId(`match-${alike.id}`)).toContainText(shown);
  }
  await expectAccessible(page);

  await page.getByTestId(`match-request-${alike.id}`).click();
  await expect(page.getByTestId('request')).toContainText('What your stylist can see');
  await page.getByTestId('request-note').fill('A wedding in May');
  await server.context.db.updateTable('stylistProfiles').set({ priceCents: 30_000 }).execute();
  await page.getByTestId('request-send').click();
  await expect(page.getByTestId('request-error')).toContainText('has changed');
  await expect(page.getByTestId('request')).toContainText('$300 for 1 Look');
  await page.getByTestId('request-send').dblclick();
  await expect(page.getByTestId('service-status')).toHaveText('Requested');
  await expect(page.getByTestId('request')).toBeHidden();
  await expect(stylistPage.getByTestId(`client-row-${client.id}`)).toContainText('7 days left');

  await stylistPage.getByTestId(`client-row-${client.id}`).click();
  await expect(stylistPage.getByTestId('request-note')).toContainText('A wedding in May');
  await stylistPage.getByTestId('service-accept').click();
  await page.getByTestId('service-write').click();
  await page.getByTestId('composer-text').fill('How do I pay?');
  await page.getByTestId('composer-send').click();
  await expect(page.getByTestId(/^message-/)).toHaveText([/A wedding in May/, /I pay\?Sent/]);
});

test('acceptance check 10: Mark delivered waits for the fifth Look, and the client gets all five', async ({
  page,
  server,
  openAs,
  openDevice,
}) => {
  const { client, stylist } = await pair(server, 'in_progress', { looksPromised: 5 });
  await addLooks(client, [{}]);
  const notes = ['One', 'Two', 'Three', 'Four', 'Five'].map(number => `Advice number ${number}`);
  await addLooks(
    stylist,
    notes.slice(0, 4).map(text => ({ ownerId: client.id, notes: text })),
  );
  const clientPage = await openDevice(client, '/stylist');
  await expect(clientPage.getByTestId('service-progress')).toHaveText('4 of 5 Looks');

  await openAs(stylist);
  await page.getByTestId(`client-row-${client.id}`).click();
  await expect(page.getByTestId('service-progress')).toHaveText('4 of 5 Looks');
  await expect(page.getByTestId('service-deliver')).toBeDisabled();

  await page.getByTestId('workspace-add-look').click();
  await pickFiles(page, 'add-look-library', [await photoFile(5)]);
  await page.getByTestId('look-form-tag-evening').click();
  await page.getByTestId('look-form-notes').fill(notes[4]);
  await page.getByTestId('look-form-save').click();
  await expect(page.getByTestId('service-deliver')).toBeEnabled();
  await page.getByTestId('service-deliver').click();
  await page.getByTestId('deliver-cancel').click();
  await expect(page.getByTestId('deliver')).toBeHidden();
  await expect(page.getByTestId('service-status')).toHaveText('In progress');
  await page.getByTestId('service-deliver').click();
  await page.getByTestId('deliver-confirm').click();
  await expect(page.getByTestId('service-status')).toHaveText('Delivered');

  await expect(clientPage.getByTestId('service-status')).toHaveText('Delivered');
  await expect(clientPage.getByTestId('service-progress')).toHaveText('5 of 5 Looks');
  await expectAccessible(clientPage);
  await clientPage.getByTestId('nav-lookbook').click();
  await expect.poll(() => idsOnScreen(clientPage)).toHaveLength(6);
  await clientPage.getByTestId('filter-summary').click();
  await clientPage.getByTestId('filter-sheet').getByTestId('filter-chip-byStylist').click();
  await clientPage.getByTestId('filter-sheet-show').click();
  await expect.poll(() => idsOnScreen(clientPage)).toHaveLength(5);

  for (const [index, id] of (await idsOnScreen(clientPage)).entries()) {
    await expect(clientPage.getByTestId(`look-tile-${id}`)).toHaveAccessibleName(/Sample Stylist/);
    await clientPage.getByTestId(`look-tile-${id}`).click();
    await expect(clientPage.getByTestId('look-notes')).toContainText(notes[index]);
    await clientPage.goBack();
  }
});

test('quiz answers outlast Back, a reload and a failed send', async ({ page, client, openAs }) => {
  await openAs(client, '/quiz');
  await expect(page.getByTestId('quiz-next')).toBeDisabled();
  await page.getByTestId('quiz-option-tailored').click();
  await page.getByTestId('quiz-next').click();
  await page.getByTestId('header-back').click();
  await expect(page.getByTestId('quiz-option-tailored')).toBeChecked();
  await page.getByTestId('quiz-next').click();
  await expect(page.getByTestId('quiz-count')).toHaveText('Question 2 of 10');
  await page.reload();
  await answerQuiz(page, 1);

  await page.route('**/api/v1/quiz', route => route.abort(), { times: 1 });
  await page.getByTestId('quiz-submit').click();
  await expect(page.getByTestId('quiz-error')).toContainText("can't be reached");
  await page.getByTestId('quiz-submit').click();

  await expect(page.getByText('No stylists available right now, try later')).toBeVisible();
  const { answers } = (await client.get('/matches')).body;
  expect(answers).toEqual({ ...quizAnswers(0), fit: ['tailored'] });
});

test("the browser's Back goes through the quiz's questions, and past a finished quiz", async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await page.getByTestId('nav-my-stylist').click();
  await page.getByTestId('stylist-take-quiz').click();
  await answerQuiz(page);
  for (let number = 9; number > 0; number--) {
    await page.goBack();
    await expect(page.getByTestId('quiz-count')).toHaveText(`Question ${number} of 10`);
  }
  await page.goBack();
  await expect(page).toHaveURL('/stylist');

  await page.getByTestId('stylist-take-quiz').click();
  for (let step = 1; step < QUIZ_QUESTIONS.length; step++)
    await page.getByTestId('quiz-next').click();
  await expect.poll(async () => (await storedIn(page, 'drafts')).join()).toContain('"step":9');
  await page.reload();
  await page.getByTestId('quiz-submit').click();
  await expect(page).toHaveURL('/matches');
  await page.goBack();
  await expect(page).toHaveURL('/stylist');
  await page.goBack();
  await expect(page).toHaveURL('/');
});

test('a client withdraws a request and closes a service, each after a question', async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  await book(client, stylist, 'requested');
  await openAs(client, '/stylist');
  await page.getByTestId('service-decline').click();
  await page.getByTestId('end-service-confirm').click();
  await expect(page.getByTestId('service-declined')).toBeVisible();

  await book(client, stylist, 'in_progress');
  await page.getByTestId('service-close').click();
  await page.getByTestId('end-service-cancel').click();
  await expect(page.getByTestId('end-service')).toBeHidden();
  await expect(page.getByTestId('service-status')).toHaveText('In progress');
  await page.getByTestId('service-close').click();
  await page.getByTestId('end-service-confirm').click();
  await expect(page.getByTestId('my-stylist')).toContainText('Can read your lookbook until');
});

test('declining a request returns the stylist to the client list', async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  await book(client, stylist, 'requested');
  await openAs(stylist, `/clients/${client.id}`);
  await page.getByTestId('service-decline').click();
  await page.getByTestId('end-service-confirm').click();
  await expect(page.getByTestId('toast')).toHaveText('Request declined');
  await expect(page.getByTestId('clients-empty')).toBeVisible();
});

test('a new stylist is told to take the quiz, and the profile is what clients then see', async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  await openAs(stylist, '/profile');
  await page.getByTestId('profile-bio').fill('I dress <b>busy</b> people & friends.');
  await page.getByTestId('profile-specialties').fill('Workwear,  colour ,workwear,');
  await page.getByTestId('quiz-reminder').getByTestId('stylist-take-quiz').click();
  await expect(page.getByTestId('quiz')).toContainText('as your ideal client would');
  await answerQuiz(page);
  await page.getByTestId('quiz-submit').click();
  await expect(page.getByTestId('profile-quiz')).toBeVisible();

  await pickFiles(page, 'profile-photo', [await photoFile()]);
  await expect(page.getByTestId('profile-photo-remove')).toBeEnabled();
  await page.getByTestId('profile-save').click();
  await expect(page.getByTestId('profile-save')).toBeHidden();
  await expectAccessible(page);
  expect((await takeQuiz(client)).matches[0].stylist).toMatchObject({
    bio: 'I dress <b>busy</b> people & friends.',
    specialties: ['Workwear', 'colour'],
    photoKey: expect.any(String),
  });

  await page.getByTestId('profile-available').click();
  await expect.poll(async () => (await client.get('/matches')).body.matches).toEqual([]);
});
