import app from '~/app.json';

/** The server that is built into the app. Without one, the user is asked. */
export const fixedServer: string | null = app.serverUrl.replace(/\/+$/, '') || null;
