// Loading the queue is what lets comments that were left waiting go out.
import './queue';

export function useCommentBackground() {}
