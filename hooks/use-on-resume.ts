import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` when the app returns to the foreground or regains its connection. */
export function useOnResume(callback: () => void): void {
  const handleChange = useEffectEvent((isActive: boolean) => {
    if (isActive) callback();
  });
  useEffect(() => focusManager.subscribe((isFocused) => handleChange(isFocused)), []);
  useEffect(() => onlineManager.subscribe((isOnline) => handleChange(isOnline)), []);
}
