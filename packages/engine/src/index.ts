export * from './api/dependencies';
export * from './api/Engine';
export * from './api/EngineError';
export * from './api/views';
export * from './createEngine';
export * from './yieldControl';
