import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { ConfirmationSheet } from '../../components/ConfirmationSheet.js';
import { formatCount } from '../../domain/text.js';
import { SPACING } from '../../styles/tokens.js';
import { useDraftDiscard } from './useDraftDiscard.js';

function describeLoss({ isNew, number }, photoCount) {
  if (!isNew) return `Observation ${number} stays as it was last saved.`;
  const subject = photoCount > 0 ? `It and its ${formatCount(photoCount, 'photo')}` : 'It';
  return `${subject} will be removed from this phone. This cannot be undone.`;
}

/** Says that the form shows a draft, and offers to discard it. */
export function RestoredDraftBanner({ target, photoCount, exit }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const runDiscard = useDraftDiscard(target.observationId);

  function confirmDiscard() {
    setIsConfirming(false);
    exit.closeAfter(async () => (await runDiscard()).isSuccess);
  }

  return (
    <>
      <Banner
        icon="document-text-outline"
        tone="primary"
        message="Draft restored. It is not saved yet."
        action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
        style={styles.banner}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon="trash-outline"
          tone="danger"
          title="Discard this draft?"
          message={describeLoss(target, photoCount)}
          actions={[{ label: 'Discard draft', variant: 'danger', onPress: confirmDiscard }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
