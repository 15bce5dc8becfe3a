import { QUIZ_QUESTIONS } from '@lookbook/core/stylists/quiz-questions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from '../native/phone';
import { drawPhoto, expectTemporaryFiles } from '../support/photos';
import { press, renderApp, type } from '../support/render-app';
import { call, createClient, createStylist } from '../support/server';

const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

test('a client takes the quiz, sees what will be shared and requests a stylist', async () => {
  const stylist = await createStylist();
  const answers = Object.fromEntries(
    QUIZ_QUESTIONS.map(({ id, options }) => [id, [options[1].id]]),
  );
  await call(stylist.token, 'POST', '/quiz', { answers });
  await renderApp(await createClient());

  await press('nav-my-stylist');
  await press('stylist-take-quiz');
  for (const question of QUIZ_QUESTIONS) {
    await press(`quiz-option-${answers[question.id]}`);
    await press(question === QUIZ_QUESTIONS.at(-1) ? 'quiz-submit' : 'quiz-next');
  }
  await expectText(`match-score-${stylist.user.id}`, '100% match');
  await press(`match-request-${stylist.user.id}`);
  await expectText('sharing-terms', /Your name and quiz answers/);
  await press('request-send');

  await expectText('service-status', 'Requested');
});

test('a stylist takes a service from request to close, with a Look made offline', async () => {
  const [client, stylist] = [await createClient(), await createStylist()];
  await call(client.token, 'POST', '/services', { stylistId: stylist.user.id });
  await renderApp(stylist);
  await press(`client-row-${client.user.id}`);
  await press('service-accept');
  await press('service-start');
  await screen.findByTestId('brief-empty');

  await press('workspace-add-look');
  phone.network.setOnline(false);
  phone.picker.choose(await drawPhoto());
  await press('add-look-flatlay');
  await press('look-form-tag-work');
  await type('look-form-notes', 'Roll the sleeves.');
  await waitFor(() => expect(screen.getByTestId('look-form-save')).toBeEnabled());
  await press('look-form-save');
  await expectText('service-progress', '0 of 1 Look · 1 on its way');
  expect(screen.getByTestId('service-deliver')).toBeDisabled();

  phone.network.setOnline(true);
  await expectText('service-progress', '1 of 1 Look');
  await press('service-deliver');
  await press('deliver-confirm');
  await press('service-close');
  await press('end-service-confirm');
  await expectText('service-progress', /Read-only until/);
  const { looks } = await call(client.token, 'GET', '/looks');
  expect(looks).toMatchObject([{ authorId: stylist.user.id, notes: 'Roll the sleeves.' }]);
});

test('a profile photo is uploaded, and a file that is no photo is named as such', async () => {
  const stylist = await createStylist();
  await renderApp(stylist);
  await press('nav-profile');

  phone.picker.choose(Buffer.from('not a photo'));
  await press('profile-photo');
  await screen.findByTestId('profile-photo-error');

  phone.picker.choose(await drawPhoto());
  await press('profile-photo');
  await screen.findByTestId('profile-photo-remove');
  expect((await call(stylist.token, 'GET', '/me/profile')).photoKey).toEqual(expect.any(String));
  await expectTemporaryFiles(0);
});

test('a message that a full disk refuses comes back above what has been typed since', async () => {
  const [client, stylist] = [await createClient(), await createStylist()];
  const { id } = await call(client.token, 'POST', '/services', { stylistId: stylist.user.id });
  await call(stylist.token, 'POST', `/services/${id}/accept`, {});
  await renderApp(client);
  await press('nav-my-stylist');
  await press('service-write');
  await type('composer-text', 'First');
  await waitFor(() => expect(screen.getByTestId('composer-send')).toBeEnabled());

  phone.disk.full = true;
  fireEvent.press(screen.getByTestId('composer-send'));
  fireEvent.changeText(screen.getByTestId('composer-text'), 'Second');
  await waitFor(() =>
    expect(screen.getByTestId('composer-text').props.value).toBe('First\nSecond'),
  );
});
