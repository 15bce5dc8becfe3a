import type { Duplicates } from '@lookbook/core/api/recognition';
import { isNotFound } from './errors';
import { api, dataOf } from './http';

export const NO_DUPLICATES: Duplicates = { groups: [], stacks: [], waiting: 0 };

/** A server from before recognition finds nothing. */
export const fetchDuplicates = (): Promise<Duplicates> =>
  api()
    .get<Duplicates>('/duplicates')
    .then(dataOf, (error: unknown) => {
      if (isNotFound(error)) return NO_DUPLICATES;
      throw error;
    });
