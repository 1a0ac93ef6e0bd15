import { useEffect, useState } from 'react';
import { listBusinesses } from '../client';
import type { BusinessSummary } from '../models';

export function BusinessPicker({ businessId }: { businessId: string }) {
  const [businesses, setBusinesses] = useState<BusinessSummary[]>([]);

  useEffect(() => {
    void listBusinesses().then(setBusinesses);
  }, []);

  return (
    <label className="field">
      Business
      <select
        value={businessId}
        onChange={event => location.assign(`?business=${event.target.value}`)}
      >
        {businesses.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}
