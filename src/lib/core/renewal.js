// Told that renewing a token has failed, the SDK retries for 25 seconds, then sends calls signed out
// for a minute. So it is never told: the calls that wait fail instead, and the next one tries again.

const waiting = new Set();
let resume;

const isVerdict = ({ status }) => status < 500 && status !== 429;

/** Settles only once Auth has accepted or refused the request that `send()` makes. */
export const renewPatiently = async (send) => {
  for (;;) {
    const response = await send().catch(() => null);
    if (response && isVerdict(response)) return response;
    waiting.forEach((fail) => fail(new Error('The session could not be renewed')));
    await new Promise((resolve) => (resume = resolve));
  }
};

/** Waits for something that may need a renewal, and fails as soon as a try at one does. */
export const unlessRenewalFails = (promise) =>
  new Promise((resolve, reject) => {
    waiting.add(reject);
    resume?.();
    promise.then(resolve, reject).finally(() => waiting.delete(reject));
  });
