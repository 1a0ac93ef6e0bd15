import { useState } from 'react';
import logoUrl from '../../../assets/logo.svg';
import { CAFE_ID } from '../../seed/data/shops';
import { BusinessPicker } from './BusinessPicker';
import { FaultSwitches } from './FaultSwitches';
import { allPanels } from './panels/allPanels';
import { PushLog } from './PushLog';
import { useTraffic } from './useTraffic';

export function SimulatorPage() {
  const businessId = new URLSearchParams(location.search).get('business') ?? CAFE_ID;
  const traffic = useTraffic(businessId);
  const [activePanel, setActivePanel] = useState(allPanels[0]);

  return (
    <div className="page">
      <header className="sidebar">
        <div className="brand">
          <img src={logoUrl} alt="" />
          <div>
            <strong>Tillside</strong>
            <p>Platform simulator</p>
          </div>
        </div>
        <BusinessPicker businessId={businessId} />
        <div role="tablist" aria-orientation="vertical">
          {allPanels.map(panel => (
            <button
              key={panel.title}
              role="tab"
              aria-selected={panel === activePanel}
              onClick={() => setActivePanel(panel)}
            >
              {panel.title}
            </button>
          ))}
        </div>
      </header>
      <main>
        {/* An inactive panel stays mounted, so that it keeps its form state and its connections. */}
        {allPanels.map(({ title, description, Component }) => (
          <section
            key={title}
            role="tabpanel"
            aria-label={title}
            hidden={title !== activePanel.title}
          >
            <div>
              <h1>{title}</h1>
              <p className="hint">{description}</p>
            </div>
            <Component businessId={businessId} traffic={traffic} />
          </section>
        ))}
      </main>
      <aside>
        <FaultSwitches />
        <PushLog traffic={traffic} />
      </aside>
    </div>
  );
}
