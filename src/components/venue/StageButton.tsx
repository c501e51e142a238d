import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/src/components/ui/Button';
import { ErrorNotice } from '~/src/components/ui/Notice';
import type { Action } from '~/src/types/forms';

export function StageButton({ action }: { action: Action }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button icon="star" label={t('host.takeStage')} busy={action.busy} onPress={action.run} />
      <ErrorNotice text={action.error} />
    </>
  );
}
