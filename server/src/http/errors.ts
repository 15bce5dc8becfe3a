import { LIMITS } from '@lookbook/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { currentEpoch } from '../database/epoch';
import { diskUnwritable, isDiskUnwritable } from '../disk';
import { invalid, Refusal, tooLarge } from '../refusal';

export const serverFault = () =>
  new Refusal(500, 'server_fault', 'Something went wrong on the server. Try again.');

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isDiskUnwritable(error)) return diskUnwritable();
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return tooLarge(`A request can be at most ${LIMITS.jsonBytes / 1024} KB.`);
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return invalid('The request is not valid JSON.');
    case 'FST_ERR_BAD_URL':
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return invalid('That address is not valid.');
  }
  const isCallersFault = error.statusCode !== undefined && error.statusCode < 500;
  return isCallersFault ? invalid('That request could not be understood.') : serverFault();
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error(error);
  void reply.code(refusal.status).type('application/json').send(refusal.answer);
}

/** A 401 tells the epoch, since a restore is one reason for a session to be unknown. */
export const errorHandler =
  (context: Context) =>
  async (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    if (error instanceof Refusal && error.status === 401) {
      const epoch = await currentEpoch(context.db);
      return reply.code(401).send({ ...error.answer, epoch });
    }
    sendError(error, request, reply);
    return reply;
  };
