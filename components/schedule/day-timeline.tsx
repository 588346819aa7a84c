import { useWindowDimensions, View } from 'react-native';
import { COMPACT_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import type { EntryPresenter } from '@/hooks/schedule/use-entry-presenter';
import { useFormatters, useNow, useToday, useUses24HourClock } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import { toMinutes, toTime } from '@/lib/dates/calendar';
import { toLocalTime } from '@/lib/dates/time-zone';
import type { ScheduleEntry } from '@/lib/schedule/entries';
import { listTimelineHours, type TimelineBlock } from '@/lib/schedule/timeline';
import { AppText } from '../ui/app-text';
import { EntryBlock } from './entry-block';

const LABEL_WIDTHS = { hours24: 48, hours12: 68 };
const LABEL_HEIGHT = TYPOGRAPHY.detail.lineHeight;
const BLOCK_GAP = 2;

// The durations from which a block has room for a one-line forecast, and for two lines of each text.
const FORECAST_MIN_MINUTES = 80;
const TWO_LINE_MIN_MINUTES = 120;

/** A block that starts within this distance of the top is visible on the smallest phone without scrolling. */
const MAX_UNSCROLLED_OFFSET = 180;

interface DayTimelineProps {
  date: string;
  /** Sorted by start, and not empty. */
  blocks: TimelineBlock<ScheduleEntry>[];
  presenter: EntryPresenter;
  /** Receives the offset, within the parent, of the hours that matter now. */
  onFocusOffset(offset: number): void;
}

export function DayTimeline({ date, blocks, presenter, onFocusOffset }: DayTimelineProps) {
  const [styles, { company }, { formatTime }] = [useStyles(), useAccount(), useFormatters()];
  const [today, currentTime] = [useToday(), toLocalTime(useNow(), company.timeZone)];
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), COMPACT_FONT_SCALE);
  const labelWidth = (useUses24HourClock() ? LABEL_WIDTHS.hours24 : LABEL_WIDTHS.hours12) * scale;

  const isToday = date === today;
  const nowMinutes = toMinutes(currentTime);
  const startMarks = blocks.map(({ startMinutes }) => startMinutes);
  const endMarks = blocks.map(({ endMinutes }) => endMinutes);
  const workdayMarks = [company.workdayStart, company.workdayEnd].map(toMinutes);
  const hours = listTimelineHours([...startMarks, ...endMarks, ...workdayMarks, ...(isToday ? [nowMinutes] : [])]);
  const toOffset = (minutes: number) => (minutes - Math.min(...hours) * 60) * scale + LABEL_HEIGHT / 2;

  // A day under way opens on its first unfinished block, and any other day on its first block.
  const unfinishedBlock = isToday ? blocks.find(({ endMinutes }) => endMinutes > nowMinutes) : undefined;
  const focusMinutes = Math.floor((unfinishedBlock?.startMinutes ?? Math.min(...startMarks)) / 60) * 60;
  const focusOffset = toOffset(focusMinutes) - LABEL_HEIGHT / 2;

  return (
    <View
      style={{ height: toOffset(Math.max(Math.max(...hours) * 60, ...endMarks)) + LABEL_HEIGHT }}
      onLayout={({ nativeEvent }) =>
        onFocusOffset(focusOffset > MAX_UNSCROLLED_OFFSET ? nativeEvent.layout.y + focusOffset : 0)
      }
    >
      {hours.map((hour) => (
        <View key={hour} aria-hidden style={[styles.hour, { top: toOffset(hour * 60) - LABEL_HEIGHT / 2 }]}>
          <AppText variant="detail" color="secondaryText" numberOfLines={1} isCompact style={{ width: labelWidth }}>
            {formatTime(toTime(hour * 60))}
          </AppText>
          <View style={styles.hourLine} />
        </View>
      ))}
      <View style={[styles.blocks, { left: labelWidth }]}>
        {blocks.map((block) => (
          <PositionedBlock key={block.item.id} block={block} presenter={presenter} toOffset={toOffset} />
        ))}
      </View>
      {isToday && (
        <View
          accessible
          role="img"
          aria-label={`Now, ${formatTime(currentTime)}`}
          style={[styles.now, { top: toOffset(nowMinutes), left: labelWidth - SPACING.sm }]}
        >
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

interface PositionedBlockProps {
  block: TimelineBlock<ScheduleEntry>;
  presenter: EntryPresenter;
  toOffset(minutes: number): number;
}

function PositionedBlock({ block, presenter, toOffset }: PositionedBlockProps) {
  const styles = useStyles();
  const { item, startMinutes, endMinutes, columnIndex, columnCount } = block;
  const minuteCount = endMinutes - startMinutes;
  const frame = {
    top: toOffset(startMinutes),
    height: toOffset(endMinutes) - toOffset(startMinutes),
    left: `${(columnIndex / columnCount) * 100}%`,
    width: `${100 / columnCount}%`,
  } as const;
  return (
    <View style={[styles.frame, frame]}>
      <EntryBlock
        {...presenter.presentEntry(item)}
        hasIconForecast={minuteCount < FORECAST_MIN_MINUTES * columnCount || columnCount > 2}
        lineCount={minuteCount >= TWO_LINE_MIN_MINUTES ? 2 : 1}
        isNarrow={columnCount > 1}
        style={styles.block}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  hourLine: { flex: 1, height: 1, marginTop: LABEL_HEIGHT / 2, backgroundColor: colors.separator },
  blocks: { position: 'absolute', top: 0, bottom: 0, right: -BLOCK_GAP },
  frame: { position: 'absolute', paddingRight: BLOCK_GAP, paddingTop: BLOCK_GAP },
  block: { flex: 1, paddingVertical: 3 },
  now: { position: 'absolute', right: 0, height: 2, backgroundColor: colors.danger, pointerEvents: 'none' },
  nowDot: { width: 10, height: 10, marginTop: -4, borderRadius: RADII.pill, backgroundColor: colors.danger },
}));
