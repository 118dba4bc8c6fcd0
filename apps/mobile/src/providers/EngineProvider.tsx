import type { Engine } from '@hallvote/engine';
import type { Store } from '@reduxjs/toolkit';
import {
	createContext,
	type PropsWithChildren,
	type ReactElement,
	useEffect,
	useState,
} from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { LaunchScreen } from '../screens/startup/LaunchScreen';
import { StartFailureScreen } from '../screens/startup/StartFailureScreen';
import { createStore, type RootState } from '../store/createStore';
import { engineUpdated } from '../store/engineUpdated';
import { useServices } from './ServicesProvider';
import { startEngine } from './startEngine';

type Startup =
	| { status: 'starting' }
	| { status: 'failed'; error: unknown }
	| { status: 'running'; engine: Engine; store: Store<RootState> };

const EngineContext = createContext<Engine | null>(null);

/** Runs the engine while it is mounted, and provides the store that the engine feeds. */
export function EngineProvider({ children }: PropsWithChildren): ReactElement {
	const services = useServices();
	const [startup, setStartup] = useState<Startup>({ status: 'starting' });
	const [attemptCount, setAttemptCount] = useState(1);

	useEffect(() => {
		const enginePromise = startEngine(services).then(
			(engine) => {
				const store = createStore();
				engine.subscribe((update) => store.dispatch(engineUpdated(update)));
				setStartup({ status: 'running', engine, store });
				return engine;
			},
			(error: unknown) => {
				services.environment.logger.warn(`Engine start attempt ${attemptCount} failed`, error);
				setStartup({ status: 'failed', error });
			},
		);
		return () => void enginePromise.then((engine) => engine?.stop());
	}, [services, attemptCount]);

	function retryStart(): void {
		setStartup({ status: 'starting' });
		setAttemptCount(attemptCount + 1);
	}

	if (startup.status === 'starting') return <LaunchScreen />;
	if (startup.status === 'failed') {
		return <StartFailureScreen error={startup.error} onRetry={retryStart} />;
	}
	return (
		<EngineContext value={startup.engine}>
			<StoreProvider store={startup.store}>{children}</StoreProvider>
		</EngineContext>
	);
}

export function useEngine(): Engine {
	return useRequiredContext(EngineContext, 'EngineProvider');
}
