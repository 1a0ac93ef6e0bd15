import { useMemo } from 'react';
import { useServices } from '../shared/context/ServicesContext';
import { useSession } from '../shared/context/SessionContext';
import { createFormatter, type Formatter } from '../shared/utils/createFormatter';

export function useFormatter(): Formatter {
  const { backend } = useServices();
  const { business } = useSession();
  return useMemo(() => createFormatter(business, backend.getServerTimeMs), [backend, business]);
}
