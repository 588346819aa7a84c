import { router } from 'expo-router';
import { useState } from 'react';
import type { Schemas } from '@/lib/api/types';
import { ChangeCrewSheet } from '../planning/change-crew-sheet';
import { AppButton } from '../ui/app-button';
import { AvatarGroup, EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { ModalSheet } from '../ui/modal-sheet';
import { StatusTag } from '../ui/status-tag';

/** A row that opens the list of the crew, from which a manager can change it. */
export function JobCrewItem({ job }: { job: Schemas['Job'] }) {
  const [openSheet, setOpenSheet] = useState<'list' | 'picker' | null>(null);
  const { assignees } = job;
  const openPicker = job.allowedActions.includes('edit') ? () => setOpenSheet('picker') : undefined;
  const closeSheet = () => setOpenSheet(null);

  function openProfile(employeeId: string) {
    closeSheet();
    router.push(`/employees/${employeeId}`);
  }

  return (
    <>
      {assignees.length === 0 ? (
        <ListItem icon="groups" label="Crew" value="Nobody yet" onPress={openPicker} />
      ) : (
        <ListItem
          icon="groups"
          label="Crew"
          trailing={<AvatarGroup employees={assignees} />}
          onPress={() => setOpenSheet('list')}
        />
      )}
      <ModalSheet isVisible={openSheet === 'list'} title="Crew" onClose={closeSheet}>
        <ListSection>
          {assignees.map((employee) => (
            <ListItem
              key={employee.id}
              leading={<EmployeeAvatar employee={employee} />}
              label={employee.name}
              onPress={() => openProfile(employee.id)}
            >
              {!employee.active && <StatusTag status="deactivated" />}
            </ListItem>
          ))}
        </ListSection>
        {openPicker && <AppButton variant="secondary" label="Change crew" onPress={openPicker} />}
      </ModalSheet>
      {openSheet === 'picker' && <ChangeCrewSheet job={job} onClose={closeSheet} />}
    </>
  );
}
