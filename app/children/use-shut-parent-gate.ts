import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '@/hooks/use-store';
import { parentGateMoved } from '@/lib/store/session';

/** However a parent leaves their area for this screen, the gate shuts behind them. */
export function useShutParentGate() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(parentGateMoved({ open: false })), [dispatch]));
}
