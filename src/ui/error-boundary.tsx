import { Component, type ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';

import { Box } from './primitives';
import { StateView } from './state-view';

export function CrashView({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Box flex={1} backgroundColor="background">
      <StateView
        icon="alert-circle-outline"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Box>
  );
}

type Props = { onReset: () => void; children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  private reset = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? <CrashView onRetry={this.reset} /> : this.props.children;
  }
}
