import { systemFont } from '../theme/config';
import { ROW_HEIGHT } from '../theme/metrics';
import { textSize } from '../theme/text-size';
import { useColors } from '../theme/use-colors';
import { FieldRow } from './field-row';
import type { MomentRowProps } from './moment-row';

export function MomentRow({ mode, value, onChange, ...row }: MomentRowProps) {
  const colors = useColors();
  return (
    <FieldRow {...row}>
      <input
        type={mode}
        aria-label={row.label}
        aria-invalid={Boolean(row.error)}
        // Without a limit the year takes six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          flex: 1,
          minWidth: 0,
          height: ROW_HEIGHT,
          padding: 0,
          border: 0,
          background: 'none',
          color: value ? colors.text : colors.secondary,
          fontFamily: systemFont,
          fontSize: textSize('body').fontSize,
        }}
      />
    </FieldRow>
  );
}
