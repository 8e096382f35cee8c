import { Button } from '../../components/Button.js';
import { ScrollingEmptyState } from '../../components/EmptyState.js';
import { Footer } from '../../components/Footer.js';
import { Screen } from '../../components/Screen.js';

export function ErrorScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <ScrollingEmptyState
        icon="construct-outline"
        tone="warning"
        title="Something went wrong"
        message="Your observations, photos and drafts are still on this phone. Restart to carry on."
      />
      <Footer>
        <Button icon="refresh" label="Restart" onPress={() => resetErrorBoundary()} />
      </Footer>
    </Screen>
  );
}
