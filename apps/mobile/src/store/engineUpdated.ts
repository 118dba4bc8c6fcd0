import type { EngineUpdate } from '@hallvote/engine';
import { createAction } from '@reduxjs/toolkit';

export const engineUpdated = createAction<EngineUpdate>('engine/updated');
