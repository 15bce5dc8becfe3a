type Answer<Result> = { result: Result } | { failure: string };

/** The worker's script could not be fetched, or it crashed. */
export class WorkerError extends Error {}

/** The page's side. Ask one thing at a time: the next answer is taken to be this request's. */
export function askWorker<Result>(
  worker: Worker,
  request: object,
  transfer: Transferable[] = [],
): Promise<Result> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Answer<Result>>) =>
      'result' in data ? resolve(data.result) : reject(new Error(data.failure));
    worker.onerror = event => reject(new WorkerError(event.message));
    worker.postMessage(request, transfer);
  });
}

/** The worker's side. */
export function answerRequests<Request, Result>(work: (request: Request) => Promise<Result>): void {
  self.onmessage = async ({ data }: MessageEvent<Request>) => {
    const answer: Answer<Result> = await work(data).then(
      result => ({ result }),
      (error: unknown) => ({ failure: String(error) }),
    );
    self.postMessage(answer);
  };
}
