import { useEffect, useEffectEvent } from 'react';
import type { RealtimeEvent } from '@/lib/realtime/client';
import { realtimeEvents } from '@/stores/realtime-events';

export function useRealtimeEvent<Type extends RealtimeEvent['type']>(
  type: Type,
  listener: (event: Extract<RealtimeEvent, { type: Type }>) => void,
): void {
  const handleEvent = useEffectEvent((event: RealtimeEvent) => {
    if (event.type === type) listener(event as Extract<RealtimeEvent, { type: Type }>);
  });
  useEffect(() => realtimeEvents.subscribe((event) => handleEvent(event)), []);
}
