/** The page came from its server, so the browser reaches it already. */
export const askForLocalNetwork: (server: string) => Promise<void> = () => Promise.resolve();
