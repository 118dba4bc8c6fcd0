export * from './environment';
export * from './Mesh';
export * from './MeshGroup';
export * from './transport/BleAdapter';
export * from './transport/MeshTransport';
