import { useEffect, useReducer } from 'react';
import { useServices } from '../shared/context/ServicesContext';

/** Returns the server's time and renders the component again every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { backend } = useServices();
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(renderAgain, intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return backend.getServerTimeMs();
}
