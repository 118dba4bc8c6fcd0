export { runOnHermes } from './hermes/runOnHermes';
