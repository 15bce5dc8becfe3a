import { Command } from 'commander';
import { closeContext, openContext } from '../open-context';
import { startServer } from '../start';
import { createInvite } from '../stylists/invites';

const program = new Command('lookbook');

const command = (name: string) =>
  program.command(name).option('--data <folder>', 'where the data is kept', './data');

command('serve')
  .description('serve the API and the browser app')
  .option('--port <port>', 'the port to listen on', '4000')
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .action(async ({ data, host, port }: { data: string; host: string; port: string }) => {
    const logger = { level: 'warn' };
    const server = await startServer({ dataDir: data, host, port: Number(port), logger });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
    console.log(`Lookbook is at ${server.url}`);
  });

command('invite')
  .description("print a stylist's single-use invite code")
  .requiredOption('--price <amount>', 'the flat price of a service, such as 150.00')
  .requiredOption('--currency <code>', 'such as USD')
  .requiredOption('--looks <count>', 'how many Looks a service promises')
  .action(async (options: { data: string; price: string; currency: string; looks: string }) => {
    const context = await openContext({ dataDir: options.data });
    const code = await createInvite(context, {
      priceCents: Math.round(Number(options.price) * 100),
      currency: options.currency.toUpperCase(),
      looksPromised: Number(options.looks),
    });
    console.log(code);
    await closeContext(context);
  });

await program.parseAsync();
