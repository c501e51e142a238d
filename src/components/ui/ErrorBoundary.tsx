import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { MessageScreen } from './States';

/** Turns a fault in drawing into a way to start again, in place of a blank or closed app. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <MessageScreen title={t('errors.loadTitle')} text={t('errors.unexpected')}>
        <Button
          kind="main"
          label={t('common.retry')}
          onPress={() => this.setState({ failed: false })}
        />
      </MessageScreen>
    );
  }
}
