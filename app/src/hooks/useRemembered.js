import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { remember } from '../store/remembered';
import { useUser } from './session';

/** Like useState, but kept for this user across restarts. Setting `undefined` forgets the value. */
export function useRemembered(key, fallback) {
  const dispatch = useDispatch();
  const userId = useUser()?.id;
  const value = useSelector((state) => state.remembered[key]);
  const setValue = useCallback((next) => dispatch(remember(userId, key, next)), [dispatch, userId, key]);
  return [value ?? fallback, setValue];
}
