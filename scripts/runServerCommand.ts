import { runServerCommand } from './serverProcess';

runServerCommand(process.argv.slice(2));
