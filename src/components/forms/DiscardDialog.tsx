import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '~/src/components/ui/Confirm';

interface Props {
  asking: boolean;
  discard: () => void;
  stay: () => void;
}

export function DiscardDialog({ asking, discard, stay }: Props): ReactNode {
  const { t } = useTranslation();
  if (!asking) return null;
  const question = t('common.discard', { returnObjects: true });
  return <ConfirmDialog {...question} onConfirm={discard} onCancel={stay} />;
}
