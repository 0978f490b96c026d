import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { motion } from '@/lib/motion';
import type { Expression } from './face';
import { Portrait } from './portrait';

export type { Expression };

/** True for `onFor` milliseconds, then false for `offFor`, over and over while active. */
function useFlicker(active: boolean, onFor: number, offFor: number): boolean {
  const [isOn, setIsOn] = useState(false);
  const isRunning = !motion.isReduced && active;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setIsOn(!isOn), isOn ? onFor : offFor);
    return () => clearTimeout(timer);
  }, [isRunning, isOn, onFor, offFor]);
  return isRunning && isOn;
}

const SIZES = { small: 48, medium: 72, large: 128, hero: 164 };

interface TeacherProps {
  size: keyof typeof SIZES;
  expression?: Expression;
  speaking?: boolean;
}

export function Teacher({ size, expression = 'listening', speaking = false }: TeacherProps) {
  const eyesShut = useFlicker(true, 140, 3600);
  const mouthOpen = useFlicker(speaking, 170, 130);
  return (
    <View aria-hidden>
      <Portrait size={SIZES[size]} expression={expression} eyesShut={eyesShut} mouthOpen={mouthOpen} />
    </View>
  );
}

/** On a disc that stays pale in the dark theme, where her hair would vanish. */
export function TeacherBadge(props: TeacherProps) {
  return (
    <View className="overflow-hidden rounded-full" style={{ backgroundColor: PALETTES.light.primarySoft }}>
      <Teacher {...props} />
    </View>
  );
}
