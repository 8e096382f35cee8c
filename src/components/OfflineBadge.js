import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/sync.js';
import { Badge } from './Badge.js';

export function OfflineBadge() {
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : <Badge icon="cloud-offline-outline" label="Offline" />;
}
