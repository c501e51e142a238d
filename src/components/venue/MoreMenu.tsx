import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Panel } from '~/src/components/ui/Panel';
import { shared } from '~/src/styles/shared';
import type { RowPanelProps } from '~/src/types/hud';
import { ControlButton } from './ControlButton';
import type { DockItem } from './Dock';

interface Props {
  items: readonly DockItem[];
  frame: RowPanelProps['frame'];
}

/** The buttons that the dock has no room for. */
export function MoreMenu({ items, frame }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel {...frame} title={t('venue.more')}>
      <ScrollView contentContainerStyle={[shared.panelBody, shared.tightStack]}>
        {items.map(({ key, control }) => {
          const onPress = (): void => {
            frame.onClose();
            control.onPress();
          };
          return <ControlButton key={key} shape="menu" control={{ ...control, onPress }} />;
        })}
      </ScrollView>
    </Panel>
  );
}
