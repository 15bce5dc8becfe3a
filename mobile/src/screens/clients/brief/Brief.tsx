import type { Client } from '@lookbook/core/api/services';
import { ScrollView } from 'react-native';
import { readableColumn } from '../../../components/Screen';
import type { LookbookView } from '../../../stores/lookbook';
import { QuizAnswerList } from '../QuizAnswerList';
import type { LastVisit } from './useLastVisit';

export function Brief({
  client,
}: {
  client: Client;
  lookbook: LookbookView;
  lastVisit?: LastVisit;
}) {
  return (
    <ScrollView contentContainerStyle={readableColumn}>
      <QuizAnswerList answers={client.quizAnswers} />
    </ScrollView>
  );
}
