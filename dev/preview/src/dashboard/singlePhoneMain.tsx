import { renderPage } from '../renderPage';
import { Dashboard } from './Dashboard';

/** Each tab takes the next number, and keeps it across reloads. */
function getTabPhoneId(): string {
	const storedId = sessionStorage.getItem('phoneId');
	if (storedId) return storedId;
	const phoneId = String(Number(localStorage.getItem('tabCount')) + 1);
	localStorage.setItem('tabCount', phoneId);
	sessionStorage.setItem('phoneId', phoneId);
	return phoneId;
}

renderPage(<Dashboard phoneIds={[getTabPhoneId()]} />);
