export { default as BlePeripheral } from './NativeBlePeripheral';
export type { SubscriptionEvent, WriteEvent } from './NativeBlePeripheral';
