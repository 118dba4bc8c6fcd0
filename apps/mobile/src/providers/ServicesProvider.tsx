import { createContext, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { PlatformServices } from './PlatformServices';

const ServicesContext = createContext<PlatformServices | null>(null);

interface ServicesProviderProps {
	services: PlatformServices;
	children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
	return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): PlatformServices {
	return useRequiredContext(ServicesContext, 'ServicesProvider');
}
