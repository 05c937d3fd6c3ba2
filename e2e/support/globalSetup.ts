import { startAdminConsole } from '../../dev/harness/adminConsole';
import { startApiServer } from '../../dev/harness/apiServer';
import { startPreview } from '../../dev/harness/preview';

/** Builds the preview and the console, and seeds one database, of which every test gets a copy. */
export default async function setUpSuite(): Promise<() => Promise<void>> {
  const preview = await startPreview();
  const adminConsole = await startAdminConsole();
  const templateServer = await startApiServer({ isSeeded: true });
  await templateServer.kill();

  process.env.PREVIEW_URL = preview.url;
  process.env.ADMIN_CONSOLE_URL = adminConsole.url;
  process.env.SERVER_TEMPLATE = JSON.stringify(templateServer.data);

  return async () => {
    preview.stop();
    adminConsole.stop();
    await templateServer.stop();
  };
}
