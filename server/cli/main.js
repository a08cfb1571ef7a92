#!/usr/bin/env node
const USAGE = `Usage: sales-audit <command> [options]

  serve [--data DIR | --memory] [--port N] [--host H]   Run the server
        [--cert FILE --key FILE | --behind-proxy] [--threads N] [--reader fixed]
  demo [--port N]                                       Run it on sample data, in memory
  read [--threads N] FILE...                            Read DSR photos and gate pass PDFs
  backup [--data DIR] NEW_DIR                           Copy the database and media, while serving
  move-to-postgres [--data DIR]                         Move the database to DATABASE_URL
  reset-password [--data DIR] EMAIL                     Give a user a new password`;

// Each command loads only what it needs, so that `read` does not wait for the server's modules.
const COMMANDS = {
  serve: async () => (await import('./serve.js')).serve,
  demo: async () => (await import('./demo.js')).demo,
  read: async () => (await import('./read.js')).read,
  backup: async () => (await import('./backup.js')).backup,
  'move-to-postgres': async () => (await import('./moveToPostgres.js')).moveToPostgres,
  'reset-password': async () => (await import('./resetPassword.js')).resetPassword,
};

const [name, ...args] = process.argv.slice(2);

if (!name || name === 'help' || [name, ...args].some((word) => ['--help', '-h'].includes(word))) {
  console.log(USAGE);
} else if (Object.hasOwn(COMMANDS, name)) {
  try {
    const command = await COMMANDS[name]();
    await command(args);
  } catch (error) {
    console.error(`sales-audit: ${error.message || error.code}`);
    process.exit(1);
  }
} else {
  console.error(`sales-audit: there is no command "${name}"\n\n${USAGE}`);
  process.exitCode = 2;
}
