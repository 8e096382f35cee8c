import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { selectSession, signIn } from '../store/session.js';
import { selectIsOnline } from '../store/sync.js';
import { Banner } from './Banner.js';

function getExpiryMessage({ isAuthorizing, signInFailure }) {
  if (isAuthorizing) return 'Finish signing in in your browser.';
  if (signInFailure === 'failed')
    return 'Signing in did not work. Your work is safe on this phone.';
  return 'Your sign-in has expired. Your work is safe on this phone.';
}

/** Prompts for sign-in once the session has expired and the phone is online. */
export function SessionBanner() {
  const dispatch = useDispatch();
  const session = useSelector(selectSession);
  const isOnline = useSelector(selectIsOnline);
  const message = session.isExpired && !session.isErased && isOnline && getExpiryMessage(session);
  useAnnouncement(message);

  if (!message) return null;
  const action = { label: 'Sign in', onPress: () => dispatch(signIn()) };
  return <Banner icon="key-outline" message={message} action={!session.isAuthorizing && action} />;
}
