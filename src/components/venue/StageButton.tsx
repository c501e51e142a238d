import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/src/components/ui/Button';
import type { Action } from '~/src/types/forms';

export function StageButton({ goTo }: { goTo: Action<{ stage: true }> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button icon="star" label={t('host.takeStage')} onPress={() => goTo.run({ stage: true })} />
  );
}
