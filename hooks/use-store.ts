import { useDispatch, useSelector } from 'react-redux';
import type { AppStore, RootState } from '@/lib/store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useLanguage = () => useAppSelector((state) => state.preferences.language);
export const useIsOnline = () => useAppSelector((state) => state.network.online);
