import { useState } from 'react';
import { IconButton } from '../ui/icon-button';
import { ModalSheet } from '../ui/modal-sheet';
import { MonthCalendar } from '../ui/month-calendar';

/** A button that picks a date from a month calendar. */
export function CalendarButton({ date, onChange }: { date: string; onChange(date: string): void }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(selectedDate: string) {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <IconButton icon="calendar-month" label="Pick a date" onPress={() => setIsOpen(true)} />
      <ModalSheet isVisible={isOpen} title="Go to date" onClose={() => setIsOpen(false)}>
        <MonthCalendar selection={{ from: date, to: date }} onSelectDate={selectDate} />
      </ModalSheet>
    </>
  );
}
