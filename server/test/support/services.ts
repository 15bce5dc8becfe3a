import { QUIZ_QUESTIONS } from '@lookbook/core/stylists/quiz-questions';
import { signUp, signUpStylist, succeeded, type Person } from './caller';
import type { TestServer } from './server';

/** The option at one place in every question: 0 and -1 are opposite tastes. */
export const quizAnswers = (place: number) =>
  Object.fromEntries(QUIZ_QUESTIONS.map(({ id, options }) => [id, [options.at(place)!.id]]));

const STEPS_TO = {
  requested: [],
  declined: ['decline'],
  accepted: ['accept'],
  in_progress: ['accept', 'start'],
};

export const takeStep = async (person: Person, serviceId: string, step: string) =>
  succeeded(await person.post(`/services/${serviceId}/${step}`));

export async function book(client: Person, stylist: Person, status: keyof typeof STEPS_TO) {
  let service = succeeded(await client.post('/services', { stylistId: stylist.id }));
  for (const step of STEPS_TO[status]) service = await takeStep(stylist, service.id, step);
  return service;
}

/** A new client and a new stylist, with a service between them. */
export async function pair(server: TestServer, status: keyof typeof STEPS_TO, terms = {}) {
  const [client, stylist] = await Promise.all([signUp(server), signUpStylist(server, terms)]);
  const service = await book(client, stylist, status);
  const addStylistLook = (fields = {}) =>
    stylist.addLook({ ownerId: client.id, notes: 'Roll the sleeves.', ...fields });
  return { client, stylist, service, addStylistLook };
}
