import { createRoot } from 'react-dom/client';
import './theme.css';
import './layout.css';
import './components/components.css';
import { SimulatorPage } from './SimulatorPage';

createRoot(document.getElementById('root') as HTMLElement).render(<SimulatorPage />);
