import {createRoot} from 'react-dom/client';
import App from '../App';
import PreviewPanel from './Preview/PreviewPanel';
import {createBrowserAdapters} from './StandIns/createBrowserAdapters';

const DEFAULT_API_URL = 'http://localhost:8000';

async function startPreview(): Promise<void> {
  const apiUrl =
    new URLSearchParams(location.search).get('api') ?? DEFAULT_API_URL;
  const adapters = await createBrowserAdapters(apiUrl);
  createRoot(document.getElementById('root')!).render(
    <App adapters={adapters} apiUrl={apiUrl} />,
  );
  const panel = document.getElementById('panel')!;
  if (panel.checkVisibility()) {
    createRoot(panel).render(<PreviewPanel apiUrl={apiUrl} />);
  }
}

startPreview();
