import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { Notice } from './Notice';

function Stopped({ onRetry }: { onRetry(): void }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.centre}>
      <Notice
        icon={CircleAlert}
        title="Something went wrong"
        message="Your unsent reports are still on this phone."
        action={{ label: 'Try again', variant: 'primary', onPress: onRetry }}
      />
    </ScrollView>
  );
}

/** Starts its children afresh after an error that would otherwise close the app. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <Stopped onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

const useStyles = themedStyles(colors => ({
  page: { backgroundColor: colors.background },
  centre: { flexGrow: 1, justifyContent: 'center' },
}));
