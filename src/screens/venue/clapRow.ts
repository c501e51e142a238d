import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { clapsPart } from '~/client/claps/part';
import { CLAP, CLAP_PAUSE_MS } from '~/protocol/claps';
import { useFlash } from '~/src/hooks/useFlash';
import type { HudRow } from '~/src/types/hud';

export const clapRow: HudRow = {
  place: 'dock',
  permission: CLAP.permission,
  part: clapsPart,
  useControl({ visit }) {
    const { t } = useTranslation();
    const isLive = useStore(visit.state, ({ status }) => status.state === 'live');
    const [justClapped, flash] = useFlash(CLAP_PAUSE_MS);
    return {
      icon: 'clap',
      caption: t('venue.clap'),
      ...(justClapped && { ground: 'brass', tone: 'house' }),
      repeatable: true,
      disabled: !isLive,
      onPress() {
        if (justClapped) return;
        flash();
        void visit.live.request(CLAP);
      },
    };
  },
};
