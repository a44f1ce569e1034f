export const taskLimits = {
  title: 200,
  description: 5000,
  checklistItems: 100,
  checklistText: 200,
  attachments: 20,
};
