import { QUIZ_QUESTIONS } from '@lookbook/core/stylists/quiz-questions';
import { type Person, signUp, signUpStylist, succeeded } from './caller';
import type { TestServer } from './server';

/** The option at one place in every question: 0 and -1 are opposite tastes. */
export const quizAnswers = (place: number) =>
  Object.fromEntries(QUIZ_QUESTIONS.map(({ id, options }) => [id, [options.at(place)!.id]]));

const STEPS_TO = {
  requested: [],
  declined: ['decline'],
  accepted: ['accept'],
  in_progress: ['accept', 'start'],
  delivered: ['accept', 'start', 'deliver'],
  closed: ['accept', 'start', 'deliver', 'close'],
};

export const takeStep = async (person: Person, serviceId: string, step: string) =>
  succeeded(await person.post(`/services/${serviceId}/${step}`));

export const takeQuiz = async (person: Person, answers = quizAnswers(0)) =>
  succeeded(await person.post('/quiz', { answers }));

const addLookFor = (client: Person, stylist: Person, fields = {}) =>
  stylist.addLook({ ownerId: client.id, notes: 'Roll the sleeves.', ...fields });

/** Walks a new service to a status, adding the promised Looks if it has to be delivered. */
export async function book(client: Person, stylist: Person, status: keyof typeof STEPS_TO) {
  let service = succeeded(await client.post('/services', { stylistId: stylist.id }));
  for (const step of STEPS_TO[status]) {
    for (let owed = step === 'deliver' ? service.looksPromised : 0; owed > 0; owed--) {
      await addLookFor(client, stylist);
    }
    service = await takeStep(stylist, service.id, step);
  }
  return service;
}

/** A new client and a new stylist, with a service between them. */
export async function pair(server: TestServer, status: keyof typeof STEPS_TO, terms = {}) {
  const [client, stylist] = await Promise.all([signUp(server), signUpStylist(server, terms)]);
  const service = await book(client, stylist, status);
  const addStylistLook = (fields = {}) => addLookFor(client, stylist, fields);
  return { client, stylist, service, addStylistLook };
}
