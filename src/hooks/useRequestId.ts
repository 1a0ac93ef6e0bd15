import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * Supplies the client-made id of a write. Until `resetId`, equal `content` gets the same id, so a
 * retry after a lost response creates no duplicate, and an edit is never mistaken for a retry.
 */
export function useRequestId() {
  const requestRef = useRef<{ contentJson: string; id: string }>(undefined);
  return {
    getId(content: unknown): string {
      const contentJson = JSON.stringify(content);
      if (requestRef.current?.contentJson !== contentJson) {
        requestRef.current = { contentJson, id: createUuid() };
      }
      return requestRef.current.id;
    },
    resetId() {
      requestRef.current = undefined;
    },
  };
}
