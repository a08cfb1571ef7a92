#!/usr/bin/env node
const USAGE = `Usage: sales-audit <command> [options]

  serve [--data DIR | --memory] [--port N] [--host H]   Run the server
        [--cert FILE --key FILE | --behind-proxy] [--threads N] [--reader fixed]
  demo [--port N]                                       Run it on sample data, in memory
  read [--threads N] FILE...                            Read DSR photos and gate pass PDFs`;

// Each command loads only what it needs, so that `read` does not wait for the server's modules.
const COMMANDS = {
  serve: async () => (await import('./serve.js')).serve,
  demo: async () => (await import('./demo.js')).demo,
  read: async () => (await import('./read.js')).read,
};

const [name, ...args] = process.argv.slice(2);

if (Object.hasOwn(COMMANDS, name)) {
  try {
    const command = await COMMANDS[name]();
    await command(args);
  } catch (error) {
    console.error(`sales-audit: ${error.message || error.code}`);
    process.exit(1);
  }
} else if (!name || ['help', '--help', '-h'].includes(name)) {
  console.log(USAGE);
} else {
  console.error(`sales-audit: there is no command "${name}"\n\n${USAGE}`);
  process.exitCode = 2;
}
