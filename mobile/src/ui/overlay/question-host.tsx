import { ActionSheet } from './action-sheet';
import { useQuestions } from './ask';
import { Dialog } from './dialog';
import { TextDialog } from './text-dialog';

export function QuestionHost() {
  return useQuestions().map(({ id, ...question }) => {
    switch (question.kind) {
      case 'action':
        return <ActionSheet key={id} {...question} />;
      case 'text':
        return <TextDialog key={id} {...question} />;
      case 'confirm':
        return (
          <Dialog
            key={id}
            {...question}
            onConfirm={() => question.answer('')}
            onCancel={() => question.answer(null)}
          />
        );
    }
  });
}
