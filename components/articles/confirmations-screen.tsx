import { router } from 'expo-router';
import { useArticle, useArticleConfirmations } from '@/hooks/articles/use-articles';
import { useFormatters } from '@/hooks/use-calendar';
import { joinDetails } from '@/lib/text';
import { ListScreen } from '../screens/list-screen';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ProgressBar } from '../ui/progress-bar';

export function ConfirmationsScreen({ id }: { id: string }) {
  const { query, summary } = useArticleConfirmations(id);
  const { data: article } = useArticle(id);
  const { formatInstant } = useFormatters();

  return (
    <ListScreen
      title="Who has read this"
      subtitle={article?.title}
      query={query}
      header={
        summary && (
          <Card>
            <AppText variant="cardTitle">
              {summary.confirmedCount} of {summary.employeeCount} confirmed
            </AppText>
            <ProgressBar fraction={summary.confirmedCount / summary.employeeCount} label="Confirmed" />
          </Card>
        )
      }
      getSectionTitle={({ confirmedAt }) => (confirmedAt ? 'Confirmed' : 'Not yet')}
      empty={{ icon: 'groups', title: 'No employees', message: 'Active employees are listed here.' }}
      renderItem={(employee) => (
        <ListItem
          leading={<EmployeeAvatar employee={employee} />}
          label={employee.name}
          description={joinDetails(employee.team, employee.confirmedAt && formatInstant(employee.confirmedAt))}
          onPress={() => router.push(`/employees/${employee.id}`)}
        />
      )}
    />
  );
}
