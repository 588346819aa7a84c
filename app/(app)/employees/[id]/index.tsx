import { useLocalSearchParams } from 'expo-router';
import { EmployeeScreen } from '@/components/employees/employee-screen';

export default function EmployeeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EmployeeScreen id={id} />;
}
