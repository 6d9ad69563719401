import { Component, type ReactNode } from 'react';
import { i18n } from '../../src/i18n';
import { ErrorState, Screen } from '../ui';

interface CrashState {
  crash: { error: unknown } | null;
}

/** Services live outside this boundary, so a ride goes on recording behind a screen that crashed. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { crash: null };

  static getDerivedStateFromError(error: unknown): CrashState {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <Screen width="form" bare>
        <ErrorState
          title={i18n.t('startup.crashedTitle')}
          error={crash.error}
          onRetry={() => this.setState({ crash: null })}
        />
      </Screen>
    );
  }
}
