export const commentLimits = { text: 2000, mentions: 20 };
