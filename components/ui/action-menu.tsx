import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { IconName } from '@/constants/icons';
import { IconButton } from './icon-button';
import { ListItem } from './list-item';
import { ListSection } from './list-section';
import { ModalSheet } from './modal-sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  title: string;
  /** False entries are skipped, so an action can be written as `condition && { … }`. */
  actions: (MenuAction | false)[];
  icon?: IconName;
  label?: string;
  isDisabled?: boolean;
}

/** A button that opens a sheet of actions. It renders nothing without an action. */
export function ActionMenu({
  title,
  actions,
  icon = 'more-horiz',
  label = 'More actions',
  isDisabled,
}: ActionMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) return null;

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function runAction(action: MenuAction) {
    setIsOpen(false);
    // iOS presents a picker or another sheet only after this one has been dismissed.
    requestAnimationFrame(() => requestAnimationFrame(() => action.onPress()));
  }

  return (
    <>
      <IconButton icon={icon} label={label} isDisabled={isDisabled} onPress={openMenu} />
      <ModalSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListSection>
          {availableActions.map((action) => (
            <ListItem
              key={action.label}
              label={action.label}
              icon={action.icon}
              color={action.isDestructive ? 'danger' : undefined}
              trailing={null}
              onPress={() => runAction(action)}
            />
          ))}
        </ListSection>
      </ModalSheet>
    </>
  );
}
