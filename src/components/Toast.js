import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { hideToast, selectToast } from '../store/toast.js';
import { CONTENT_COLUMN, FLOATING_SHADOW, SPACING } from '../styles/tokens.js';
import { Banner } from './Banner.js';

const TONE_OPTIONS = {
  success: { icon: 'checkmark-circle', durationMs: 2000 },
  warning: { icon: 'warning', durationMs: 5000 },
  danger: { icon: 'alert-circle', durationMs: 6000 },
};

function ToastMessage({ message, tone }) {
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const { icon, durationMs } = TONE_OPTIONS[tone];
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(hideToast()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, durationMs]);

  return (
    <View style={[styles.container, { top: top + SPACING.xs }]}>
      <Banner icon={icon} tone={tone} message={message} style={styles.banner} />
    </View>
  );
}

/** Shows the message of the last `showToast` action above every screen, without taking touches. */
export function Toast() {
  const toast = useSelector(selectToast);
  return toast && <ToastMessage key={toast.id} message={toast.message} tone={toast.tone} />;
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'none' },
  banner: { boxShadow: FLOATING_SHADOW },
});
