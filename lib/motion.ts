import { AccessibilityInfo } from 'react-native';

export const motion = { isReduced: false };

export async function followMotionSetting() {
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => (motion.isReduced = isReduced));
  motion.isReduced = await AccessibilityInfo.isReduceMotionEnabled();
}
