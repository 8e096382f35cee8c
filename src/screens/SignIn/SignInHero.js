import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import planImage from '../../../assets/sign-in-plan.png';
import { Pin } from '../../components/FloorPlan/Pin.js';
import { useColors } from '../../styles/theme.js';

const PLAN_ASPECT_RATIO = 1900 / 1100;
const PINS = [
  { number: 1, severity: 'high', left: '50.5%', bottom: '58.5%' },
  { number: 2, severity: 'medium', left: '39%', bottom: '70%' },
  { number: 3, severity: 'low', left: '62%', bottom: '45%' },
];

/** A decorative plan. The image holds only lines and their fade, so it takes the theme's colour. */
export function SignInHero() {
  const colors = useColors();
  return (
    <View style={styles.hero} aria-hidden>
      <View style={styles.plan}>
        <Image source={planImage} tintColor={colors.text} alt="" style={StyleSheet.absoluteFill} />
        {PINS.map(({ number, severity, left, bottom }) => (
          <View key={number} style={[styles.pinAnchor, { left, bottom }]}>
            <Pin number={number} severity={severity} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, minHeight: 160, alignItems: 'center', overflow: 'hidden' },
  plan: { position: 'absolute', height: '100%', aspectRatio: PLAN_ASPECT_RATIO },
  pinAnchor: { position: 'absolute', width: 60, marginLeft: -30, alignItems: 'center' },
});
