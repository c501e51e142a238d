import * as z from 'zod';
import { say } from '~/locales';
import { healthSchema } from '~/protocol/health';
import { PROTOCOL_VERSION } from '~/protocol/limits';
import { presentZoneName } from '~/protocol/time-zones';
import { VENUES } from '~/protocol/venue/catalog';
import type { Feature } from '~/server/core/feature';
import { PUBLIC, type Routes } from '~/server/core/routes';
import { VERSION } from '~/server/version';

const NAMED_VENUES = VENUES.map((venue) => ({
  ...venue,
  name: say({ key: venue.name }),
  zones: venue.zones.map((zone) => ({ ...zone, name: say({ key: zone.name }) })),
}));

const TIME_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone').map(presentZoneName).sort()];

const routes: Routes = (app) => {
  app.get(
    '/health',
    {
      schema: {
        ...PUBLIC,
        summary: 'See that the server is ready',
        response: { 200: healthSchema },
      },
    },
    () => ({
      status: 'ok' as const,
      version: VERSION,
      protocol: PROTOCOL_VERSION,
      time: new Date().toISOString(),
    }),
  );

  app.get('/scenarios', { schema: { ...PUBLIC, summary: 'List the venues' } }, () => NAMED_VENUES);

  app.get(
    '/time-zones',
    {
      schema: { ...PUBLIC, summary: 'List the time zones', response: { 200: z.array(z.string()) } },
    },
    () => TIME_ZONES,
  );

  app.get('/openapi.json', { schema: { ...PUBLIC, summary: 'Read this API as OpenAPI' } }, () =>
    app.swagger(),
  );
};

export const info: Feature = () => ({ routes });
