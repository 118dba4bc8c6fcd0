import { createSimulateCommand } from './cli/simulateCommand';

await createSimulateCommand(console).parseAsync();
