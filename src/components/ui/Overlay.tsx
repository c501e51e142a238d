import { type ReactNode, useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { shared } from '~/src/styles/shared';
import type { OverlayProps } from '~/src/types/hud';
import { moveReaderTo, usePanelStage } from './PanelStage';

/**
 * Covers the screen, and is drawn in its tree. A Modal is a window of its own, whose content the
 * keyboard covers on an edge-to-edge Android.
 */
export function Overlay({ label, start, onClose, children }: OverlayProps): ReactNode {
  const { setCovered } = usePanelStage();

  useEffect(() => {
    setCovered(true);
    return () => setCovered(false);
  }, [setCovered]);
  useEffect(() => moveReaderTo(start), [start, label]);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <View
      testID="overlay"
      collapsable={false}
      aria-modal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <KeyboardAvoidingView behavior="padding" style={shared.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
