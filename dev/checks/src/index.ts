export { runOnHermes } from './hermes/runOnHermes';
export { withTemporaryDirectory } from './withTemporaryDirectory';
