import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { WORLD_PATH } from '~/protocol/bridge';
import { colors } from '~/src/styles/theme';
import type { WorldViewProps } from '~/src/types/world';

/** The 3D page, filling its parent. */
export function WorldView({ server, host, title }: WorldViewProps): ReactNode {
  const attach = useCallback(
    (view: WebView | null) => host.attach(view && ((text) => view.postMessage(text))),
    [host],
  );
  const isOurs = (url: string): boolean => url === server || url.startsWith(`${server}/`);
  return (
    <WebView
      ref={attach}
      accessibilityLabel={title}
      source={{ uri: server + WORLD_PATH }}
      // An address that is off this list would open in the phone's browser. The next line refuses it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isOurs(url)}
      onMessage={({ nativeEvent }) => isOurs(nativeEvent.url) && host.receive(nativeEvent.data)}
      onLoadEnd={host.loadEnded}
      onContentProcessDidTerminate={host.restart}
      onRenderProcessGone={host.restart}
      renderError={() => <></>}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      contentInsetAdjustmentBehavior="never"
      containerStyle={StyleSheet.absoluteFill}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.seat } });
