export const fixedServer: string | null = location.origin;
