import { AppIcon } from './app-icon';

/** The trailing mark of a row with the role `checkbox` or `radio`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <AppIcon
      name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
      size={26}
      color={isSelected ? 'accent' : 'secondaryText'}
    />
  );
}
