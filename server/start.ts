import { buildApp } from './app';
import { openStorage } from './attachments/storage';
import { connect } from './db/connect';
import { createMailer } from './messages/mail';
import { createTexter } from './messages/sms';
import { blame, type Settings } from './settings';

export async function startServer(settings: Settings) {
  const storage = await openStorage(settings.STORAGE_DIR).catch(blame('STORAGE_DIR'));
  const db = await connect(settings.DATABASE_URL).catch(blame('DATABASE_URL'));
  const app = await buildApp({
    settings,
    db,
    storage,
    sendMail: createMailer(settings),
    sendText: createTexter(settings),
  });
  app.addHook('onClose', () => db.$client.end());
  await app.listen({ port: settings.PORT, host: settings.HOST }).catch(blame('PORT'));
  return app;
}
