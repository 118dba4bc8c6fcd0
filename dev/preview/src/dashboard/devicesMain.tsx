import { renderPage } from '../renderPage';
import { Dashboard } from './Dashboard';

renderPage(<Dashboard phoneIds={['A', 'B', 'C']} />);
