import * as Haptics from 'expo-haptics';
import { Touchable, type TouchableProps } from './touchable';

/** One choice among several: a chip, a segment or a day. */
export function SelectionTouchable({ isSelected, onPress, ...props }: TouchableProps & { isSelected: boolean }) {
  function handlePress() {
    void Haptics.selectionAsync();
    onPress();
  }
  return <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...props} />;
}
