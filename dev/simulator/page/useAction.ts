import { useState } from 'react';

/** Tracks the progress and the error of the request that a form or a button starts. */
export function useAction() {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      setErrorMessage(error instanceof Error ? error.message : String(error));
    } finally {
      setIsPending(false);
    }
  }

  return { runAction, isPending, errorMessage };
}
