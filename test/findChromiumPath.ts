import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string | undefined {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS;
  return commands
    .map(command => which.sync(command, { nothrow: true }))
    .find(path => path !== null);
}
