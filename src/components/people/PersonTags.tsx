import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '~/protocol/people';
import { can } from '~/protocol/permissions';
import { Tag } from '~/src/components/ui/Badge';

export const jobOf = ({ title, company }: Person): string =>
  [title, company].filter(Boolean).join(' · ');

export function PersonTags({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  if (person.removed) return <Tag label={t('people.removed')} tone="rose" />;
  const role = can(person, 'event.run') ? 'host' : person.presenter ? 'presenter' : null;
  return (
    <>
      {role && <Tag label={t(`people.${role}`)} tone="brass" />}
      {person.muted && <Tag label={t('people.muted')} tone="rose" />}
      {person.silenced && <Tag label={t('people.silenced')} tone="rose" />}
    </>
  );
}
