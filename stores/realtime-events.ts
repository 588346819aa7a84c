import { createEmitter } from '@/lib/emitter';
import type { RealtimeEvent } from '@/lib/realtime/client';

export const realtimeEvents = createEmitter<RealtimeEvent>();
