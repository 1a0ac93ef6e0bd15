import { useEffect, useState } from 'react';
import { getFaults, setFaults } from '../client';
import { NO_FAULTS, type Faults } from '../models';
import { ErrorMessage } from './components/ErrorMessage';
import { SegmentedControl } from './components/SegmentedControl';
import { useAction } from './useAction';

export function FaultSwitches() {
  const [faults, setDisplayedFaults] = useState(NO_FAULTS);
  const { runAction, errorMessage } = useAction();

  useEffect(() => {
    void getFaults().then(setDisplayedFaults);
  }, []);

  function changeFaults(changes: Partial<Faults>) {
    void runAction(async () => setDisplayedFaults(await setFaults(changes)));
  }

  return (
    <section className="card stack">
      <h2>Faults</h2>
      <SegmentedControl
        label="Platform"
        labelsByValue={{ up: 'Up', down: 'Down' }}
        value={faults.isPlatformDown ? 'down' : 'up'}
        onChange={value => changeFaults({ isPlatformDown: value === 'down' })}
      />
      <SegmentedControl
        label="Media storage"
        labelsByValue={{ none: 'Up', slow: 'Slow', fail: 'Fail', refuse: 'Refuse' }}
        value={faults.media}
        onChange={media => changeFaults({ media })}
      />
      <ErrorMessage message={errorMessage} />
    </section>
  );
}
