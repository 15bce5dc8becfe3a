import { describe, expect, it } from 'vitest';
import { signUp, signUpStylist } from './support/caller';
import { storedSizes } from './support/photos';
import { quizAnswers, takeQuiz } from './support/services';
import { useServer } from './support/use-server';

const server = useServer();

describe('the quiz', () => {
  it('has ten questions, and refuses answers that do not fit them', async () => {
    const client = await signUp(server);
    const { questions } = (await client.get('/quiz')).body;
    expect(questions).toHaveLength(10);
    for (const answers of [{}, { ...quizAnswers(0), [questions[0].id]: ['made-up'] }]) {
      expect((await client.post('/quiz', { answers })).status).toBe(400);
    }
    const untaken = { matches: [], answers: null, submittedAt: null };
    expect((await client.get('/matches')).body).toEqual(untaken);
  });

  it('matches the three closest among available stylists who have taken it', async () => {
    const client = await signUp(server);
    await signUpStylist(server);
    expect((await takeQuiz(client)).matches).toEqual([]);

    const stylists = [];
    for (const place of [-1, 2, 0, 1]) {
      const stylist = await signUpStylist(server);
      expect((await takeQuiz(stylist, quizAnswers(place))).matches).toEqual([]);
      stylists.push(stylist);
    }
    const [opposite, far, same, near] = stylists.map(stylist => stylist.id);
    const { matches } = await takeQuiz(client);
    expect(matches.map(match => match.rank)).toEqual([1, 2, 3]);
    expect(matches[0]).toMatchObject({ stylistId: same, score: 100 });
    expect(matches[0].stylist).not.toHaveProperty('quizVector');
    expect(matches[1].stylistId).toBe(near);

    await stylists[2].patch('/me/profile', { available: false });
    const remaining = (await client.get('/matches')).body.matches.map(match => match.stylistId);
    expect(remaining.sort()).toEqual([near, far, opposite].sort());
  });
});

describe("a stylist's profile", () => {
  it('changes field by field, and never its terms', async () => {
    const stylist = await signUpStylist(server);
    await stylist.patch('/me/profile', { bio: 'Tailoring.', priceCents: 1 });
    const { body } = await stylist.patch('/me/profile', { specialties: ['Work', ' work', ''] });
    expect(body).toMatchObject({ bio: 'Tailoring.', specialties: ['Work'], priceCents: 15_000 });
  });

  it('shows its photo to anyone signed in, until it is removed', async () => {
    const [stylist, client] = [await signUpStylist(server), await signUp(server)];
    const photoKey = await stylist.newImageKey();
    const { photoUrl } = (await stylist.patch('/me/profile', { photoKey })).body;
    expect(photoUrl).toBe(`/api/v1/images/${photoKey}`);
    expect((await client.get(`/images/${photoKey}`)).status).toBe(200);
    await stylist.patch('/me/profile', { photoKey: null });
    expect(await storedSizes(server, photoKey)).toEqual([]);
  });
});
