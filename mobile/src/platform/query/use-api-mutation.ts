import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { isTemporary, type ApiError } from '../api/api-error';
import { call, type JsonRoute } from '../api/call';
import type { Input, Reply } from '../api/route';
import { markStale } from './client';
import type { ReadRoute } from './keys';

interface WriteOptions<Name extends JsonRoute> {
  /** The paths whose cached replies this write outdates. */
  stale?: string[];
  /** A retry is the same request even if its input has drifted, as a position does. */
  inputDrifts?: boolean;
  onSuccess?: (reply: Reply<Name>, input: Input<Name>) => void;
  onError?: (error: ApiError) => void;
}

/** A write. After a lost reply, sending the same input again cannot apply it twice. */
export function useApiMutation<Name extends Exclude<JsonRoute, ReadRoute>>(
  route: Name,
  { stale = [], inputDrifts = false, onSuccess, onError }: WriteOptions<Name> = {},
) {
  const unanswered = useRef<{ route: Name; input: Input<Name>; key: string } | null>(null);
  const [progress, setProgress] = useState(0);

  const mutation = useMutation<Reply<Name>, ApiError, Input<Name>>({
    mutationFn: (input) => {
      // The server answers a known key with the first result, so edited input needs a new one.
      const last = unanswered.current;
      const isRetry = last?.route === route && (inputDrifts || isEqual(last.input, input));
      const key = isRetry ? last.key : randomUUID();
      unanswered.current = { route, input, key };
      return call(route, input, {
        idempotencyKey: key,
        onProgress: input.file ? setProgress : undefined,
      });
    },
    onSuccess,
    onError,
    onSettled: (_reply, error) => {
      if (!isTemporary(error)) unanswered.current = null;
      // A conflict means that the screen was out of date.
      if (!error || error.status === 409) void markStale(stale);
    },
  });

  return { ...mutation, progress };
}
