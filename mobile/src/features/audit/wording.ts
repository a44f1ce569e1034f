import type { AuditEntry } from '@allone/domain/audit';
import { lowerCase, upperFirst } from 'es-toolkit';
import type { ParseKeys } from 'i18next';

import { formatDate } from '@/platform/time/formats';
import { t } from '@/text';

// Every feature writes to the log, so all is worded from its shape and nothing from a list.

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
/** Fields that hold one of a few names from the code, where others hold what somebody typed. */
const CHOICE = /(role|status|kind|type|audience|area|decision|flags)$/i;

function inWords(name: string): string {
  const defaultValue = upperFirst(lowerCase(name.replace(/Id(s?)$/, '$1')));
  return /^\w+$/.test(name) ? t(`audit.words.${name}` as ParseKeys, { defaultValue }) : name;
}

/** `document.signer_replaced` reads "Document signer replaced". */
export function describeAction(action: string) {
  const [thing = '', ...happened] = action.split('.');
  return `${inWords(thing)} ${lowerCase(happened.join(' '))}`;
}

/** A line for each field: "Role", and "Employee → Manager". */
export function describeValues(
  { before, after, names }: Pick<AuditEntry, 'before' | 'after' | 'names'>,
  formatInstant: (instant: number) => string,
) {
  function describeText(field: string, text: string) {
    if (ID.test(text)) return names[text] ?? t('audit.unknown');
    if (DATE.test(text)) return formatDate(text);
    if (INSTANT.test(text) && Date.parse(text)) return formatInstant(Date.parse(text));
    return CHOICE.test(field) ? inWords(text) : text;
  }

  function describe(field: string, value: unknown): string {
    if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
    if (typeof value === 'number')
      return field.endsWith('At') ? formatInstant(value) : String(value);
    if (!value) return t('audit.nothing');
    if (typeof value === 'string') return describeText(field, value);
    const parts = Array.isArray(value)
      ? value.map((item) => describe(field, item))
      : Object.entries(value).map(([key, item]) => `${inWords(key)} ${describe(key, item)}`);
    return parts.join(', ') || t('audit.nothing');
  }

  return Object.keys({ ...before, ...after }).map((field) => {
    const [was, now] = [before, after].map((values) => values && describe(field, values[field]));
    const text = was && now ? t('audit.change', { before: was, after: now }) : (now ?? was ?? '');
    return { label: inWords(field), text };
  });
}
