import { toMinutes } from '../dates/calendar';
import type { TimeRange } from './entries';

/** At one point a minute, a shorter block would be too small to press. */
const MIN_BLOCK_MINUTES = 46;

const HOURS_PER_DAY = 24;

export interface TimelineBlock<Item> {
  item: Item;
  startMinutes: number;
  endMinutes: number;
  columnIndex: number;
  columnCount: number;
}

/** Lays out the items that have hours. Those that overlap, directly or through others, share the width in columns. */
export function layOutBlocks<Item extends { time: TimeRange | null }>(items: Item[]): TimelineBlock<Item>[] {
  const blocks = items
    .flatMap((item) => (item.time ? [createBlock(item, item.time)] : []))
    .sort((left, right) => left.startMinutes - right.startMinutes || right.endMinutes - left.endMinutes);

  let group: TimelineBlock<Item>[] = [];
  let columnEnds: number[] = [];
  for (const block of blocks) {
    const isFree = (columnEnd: number) => columnEnd <= block.startMinutes;
    if (columnEnds.every(isFree)) {
      group = [];
      columnEnds = [];
    }
    block.columnIndex = columnEnds.some(isFree) ? columnEnds.findIndex(isFree) : columnEnds.length;
    columnEnds[block.columnIndex] = block.endMinutes;
    group.push(block);
    for (const member of group) member.columnCount = columnEnds.length;
  }
  return blocks;
}

/** The whole hours to draw so that each of `minuteMarks` is visible, both ends included. */
export function listTimelineHours(minuteMarks: number[]): number[] {
  const firstHour = Math.floor(Math.min(...minuteMarks) / 60);
  const lastHour = Math.min(Math.ceil(Math.max(...minuteMarks) / 60), HOURS_PER_DAY);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
}

function createBlock<Item>(item: Item, { start, end }: TimeRange): TimelineBlock<Item> {
  const startMinutes = toMinutes(start);
  const endMinutes = Math.max(toMinutes(end), startMinutes + MIN_BLOCK_MINUTES);
  return { item, startMinutes, endMinutes, columnIndex: 0, columnCount: 1 };
}
