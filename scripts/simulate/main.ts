import { readFileSync } from 'node:fs';

import { parseInputScript } from './inputScript';
import { runInputScript } from './runInputScript';

const filePaths = process.argv.slice(2);
if (filePaths.length !== 1) {
  console.error('Usage: npm run simulate -- FILE');
  process.exit(2);
}

try {
  const script = parseInputScript(readFileSync(filePaths[0], 'utf8'));
  console.log(JSON.stringify(runInputScript(script), null, 2));
} catch (error) {
  console.error(`Cannot simulate ${filePaths[0]}: ${(error as Error).message}`);
  process.exit(1);
}
