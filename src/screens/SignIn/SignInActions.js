import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { selectSession, signIn } from '../../store/session.js';
import { selectIsOnline } from '../../store/sync.js';

const NOTICES = {
  offline: {
    icon: 'cloud-offline-outline',
    message: 'Connect to the internet to sign in for the first time.',
  },
  cancelled: {
    icon: 'information-circle-outline',
    tone: 'neutral',
    message: 'Sign-in was cancelled. Try again when you are ready.',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    message: 'Signing in did not work. Check your connection and try again.',
  },
};

export function SignInActions() {
  const dispatch = useDispatch();
  const { status, signInFailure } = useSelector(selectSession);
  const isOnline = useSelector(selectIsOnline);
  const isAuthorizing = status === 'authorizing';
  const notice = NOTICES[isOnline ? signInFailure : 'offline'];
  useAnnouncement(notice?.message);

  return (
    <>
      {notice && <Banner {...notice} />}
      <Button
        label={isAuthorizing ? 'Waiting for your browser…' : 'Sign in'}
        variant={isAuthorizing ? 'secondary' : 'primary'}
        isBusy={isAuthorizing}
        isDisabled={!isOnline && !isAuthorizing}
        onPress={() => dispatch(signIn())}
      />
    </>
  );
}
