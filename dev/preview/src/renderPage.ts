import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './fonts.css';

export function renderPage(content: ReactNode): void {
	const container = document.body.appendChild(document.createElement('div'));
	container.id = 'root';
	createRoot(container).render(content);
}
