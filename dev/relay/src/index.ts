export * from './FakeRelay';
export * from './InProcessRelayNetwork';
export * from './startFakeRelay';
