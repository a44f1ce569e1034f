import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { t } from '@/text';

/** A form's `resolver`, from the schema that the server validates with. */
export function checkWith<Values extends FieldValues, Valid>(schema: z.ZodType<Valid, Values>) {
  return zodResolver(schema, { error: plainMessage });
}

/** Where a rule has no message of its own, zod's would speak of types. */
function plainMessage(issue: z.core.$ZodRawIssue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('validation.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return t('validation.atLeast', { limit: String(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'number') {
    return t('validation.atMost', { limit: String(issue.maximum) });
  }
  return issue.code === 'too_big' ? t('validation.tooLong') : t('validation.invalid');
}
