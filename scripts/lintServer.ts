import { runServerCommand } from './serverProcess';

const ruffArguments = ['--config', 'pyproject.toml', '.', '../dev'];

runServerCommand(['ruff', 'check', ...ruffArguments]);
runServerCommand(['ruff', 'format', '--check', ...ruffArguments]);
runServerCommand(['mypy', '.', '../dev/create_database.py']);
