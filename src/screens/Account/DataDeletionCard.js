import { useState } from 'react';
import { Badge } from '../../components/Badge.js';
import { ConfirmationSheet } from '../../components/ConfirmationSheet.js';
import { Icon } from '../../components/Icon.js';
import { ItemCard } from '../../components/ItemCard.js';
import { formatShortDate } from '../../domain/dates.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { requestDataDeletion } from '../../store/session.js';
import { useDeletionRequest } from '../../store/syncItems.js';

const STATUSES = {
  sent: { label: 'Sent', tone: 'primary', detail: 'Waiting for the office.' },
  received: { label: 'Received', tone: 'warning', detail: 'The office is working on it.' },
  done: { label: 'Done', tone: 'success', detail: 'Your account has been erased.' },
};
const QUEUED_DETAIL = 'It will be sent with the next sync.';

function DeletionRequestCard({ requestedAt, status }) {
  const nowMs = useNowMs();
  const { label, tone, detail = QUEUED_DETAIL } = STATUSES[status] ?? {};
  const dateLine = requestedAt && `Requested ${formatShortDate(requestedAt, nowMs)}`;
  return (
    <ItemCard
      icon="trash-outline"
      tone="danger"
      title="Data deletion"
      lines={[dateLine, detail].filter(Boolean)}
      trailing={label && <Badge label={label} tone={tone} />}
    />
  );
}

export function DataDeletionCard({ isErased }) {
  const request = useDeletionRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sendRequest] = useCommand(
    requestDataDeletion,
    'The request could not be saved. Try again.',
  );

  function confirmRequest() {
    setIsSheetOpen(false);
    sendRequest();
  }

  if (request === undefined) return null;
  if (isErased) return <DeletionRequestCard {...request} status="done" />;
  if (request) return <DeletionRequestCard {...request} />;
  return (
    <>
      <ItemCard
        icon="trash-outline"
        tone="danger"
        title="Request data deletion"
        lines={['Ask the office to erase your account.']}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          icon="trash"
          tone="danger"
          title="Request data deletion?"
          message="The office will erase your name, email and password, and you will no longer be able to sign in. It decides whether your observations and photos are deleted too, or kept without your name."
          actions={[{ variant: 'danger', label: 'Send request', onPress: confirmRequest }]}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
