import type { EngineUpdate } from '@hallvote/engine';
import { useEffect, useEffectEvent } from 'react';
import { useEngine } from '../providers/EngineProvider';

/** For updates that cause an effect. Read state from the store instead. */
export function useEngineUpdates(listener: (update: EngineUpdate) => void): void {
	const engine = useEngine();
	const onUpdate = useEffectEvent(listener);
	useEffect(() => engine.subscribe((update) => onUpdate(update)), [engine]);
}
