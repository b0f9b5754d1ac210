import { useDispatch, useSelector } from 'react-redux';

import type { Dispatch, RootState } from '@/lib/store/types';

export const useSelect = useSelector.withTypes<RootState>();
export const useSend = useDispatch.withTypes<Dispatch>();
