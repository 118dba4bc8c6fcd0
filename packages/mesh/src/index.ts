export * from './createMesh';
export * from './environment';
export * from './Mesh';
export * from './MeshGroup';
export * from './transport/BleAdapter';
export * from './transport/MeshTransport';
export { MAX_MESSAGE_BYTES } from './link/message';
export { createBleTransport } from './transport/BleTransport';
