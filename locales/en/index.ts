import account from './account.json' with { type: 'json' };
import chat from './chat.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import events from './events.json' with { type: 'json' };
import fields from './fields.json' with { type: 'json' };
import mail from './mail.json' with { type: 'json' };
import people from './people.json' with { type: 'json' };
import refusals from './refusals.json' with { type: 'json' };
import venues from './venues.json' with { type: 'json' };
import visit from './visit.json' with { type: 'json' };

export const en = {
  ...account,
  ...chat,
  ...common,
  ...events,
  ...fields,
  ...mail,
  ...people,
  ...refusals,
  ...venues,
  ...visit,
};
