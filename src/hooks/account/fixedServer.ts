import app from '~/app.json';
import { readOrigin } from '~/client/account/server-address';

/**
 * The server that is built into the app. Without one, the user is asked. It is spelled as the
 * WebView will report it, or the app would not know its own page.
 */
export const fixedServer: string | null = readOrigin(app.serverUrl);
