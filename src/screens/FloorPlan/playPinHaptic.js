import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const playPinHaptic = () => impactAsync(ImpactFeedbackStyle.Medium);
