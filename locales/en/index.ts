import account from './account.json';
import chat from './chat.json';
import common from './common.json';
import events from './events.json';
import fields from './fields.json';
import people from './people.json';
import refusals from './refusals.json';
import venues from './venues.json';
import visit from './visit.json';

export const en = {
  ...account,
  ...chat,
  ...common,
  ...events,
  ...fields,
  ...people,
  ...refusals,
  ...venues,
  ...visit,
};
