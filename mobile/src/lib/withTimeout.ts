/** Settles as `promise` does, or rejects after `timeoutMs`. It does not cancel `promise`. */
export const withTimeout = <Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms.`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
