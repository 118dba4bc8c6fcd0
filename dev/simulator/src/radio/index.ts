export type { AdapterFaults, ConnectFault, WriteFault } from './AdapterFaults';
export * from './radioModel';
export * from './RadioNetwork';
export * from './SimulatedBleAdapter';
export * from './SimulatedConnection';
