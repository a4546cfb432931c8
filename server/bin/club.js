import { existsSync } from 'node:fs';
import { runAddStaffCommand, runDumpCommand, runLoadCommand } from '../src/content/clubCommands.js';

const USAGE = `Usage: npm run club -- COMMAND

  add-staff EMAIL                      Let that address sign in to the console
  load FILE                            Publish content from a JSON file, all or nothing
  dump DIRECTORY                       Write content.json and its media
  preview scorecard|menu|course FILE   Print what an import would read`;

const ONE_ARGUMENT_COMMANDS = new Map([
  ['add-staff', runAddStaffCommand],
  ['load', runLoadCommand],
  ['dump', runDumpCommand],
]);

async function runCommand([name, ...args]) {
  if (name === 'help' || name === '--help') return console.log(USAGE);
  if (name === 'preview') {
    const { runPreviewCommand } = await import('../src/imports/previewCommand.js');
    return runPreviewCommand(args);
  }
  if (!ONE_ARGUMENT_COMMANDS.has(name) || args.length !== 1) throw new Error(USAGE);
  return ONE_ARGUMENT_COMMANDS.get(name)(args[0]);
}

if (existsSync('.env')) process.loadEnvFile();

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
