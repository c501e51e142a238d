import { type CSSProperties, type ReactNode, useCallback } from 'react';
import { WORLD_PATH } from '~/protocol/bridge';
import type { WorldViewProps } from '~/src/types/world';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
};

export function WorldView({ server, host, title }: WorldViewProps): ReactNode {
  const attach = useCallback(
    (frame: HTMLIFrameElement) => {
      const listen = ({ source, origin, data }: MessageEvent): void => {
        if (source === frame.contentWindow && origin === server) host.receive(data);
      };
      window.addEventListener('message', listen);
      host.attach((text) => frame.contentWindow?.postMessage(text, server));
      return () => {
        window.removeEventListener('message', listen);
        host.attach(null);
      };
    },
    [host, server],
  );
  return (
    <iframe
      ref={attach}
      title={title}
      src={server + WORLD_PATH}
      allow="microphone; autoplay"
      onLoad={host.loadEnded}
      style={FILL}
    />
  );
}
