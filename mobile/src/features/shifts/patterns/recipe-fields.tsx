import { range } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

import { TemplateChecklist } from '../parts/template-checklist';

const LONGEST_RUN = 14;

export interface Recipe {
  templateIds: string[];
  daysOn: number;
  daysOff: number;
}

/** The days of a cycle: each chosen shift for some days, and then some days off. */
export function layOut({ templateIds, daysOn, daysOff }: Recipe) {
  return templateIds.flatMap((id) =>
    range(daysOn + daysOff).map((day) => (day < daysOn ? id : null)),
  );
}

interface RecipeFieldsProps {
  recipe: Recipe;
  onChange: (recipe: Recipe) => void;
}

export function RecipeFields({ recipe, onChange }: RecipeFieldsProps) {
  const change = (part: Partial<Recipe>) => onChange({ ...recipe, ...part });

  return (
    <>
      <TemplateChecklist
        value={recipe.templateIds}
        onChange={(templateIds) => change({ templateIds })}
        help={t('shifts.patterns.shiftsHelp')}
      />
      <Group>
        <Counter
          label={t('shifts.patterns.daysOn')}
          value={recipe.daysOn}
          least={1}
          onChange={(daysOn) => change({ daysOn })}
        />
        <Counter
          label={t('shifts.patterns.daysOff')}
          value={recipe.daysOff}
          least={0}
          onChange={(daysOff) => change({ daysOff })}
        />
      </Group>
    </>
  );
}

interface CounterProps {
  label: string;
  value: number;
  least: number;
  onChange: (value: number) => void;
}

function Counter({ label, value, least, onChange }: CounterProps) {
  return (
    <Row
      title={label}
      control={
        <>
          <IconButton
            icon={Minus}
            size={20}
            label={t('shifts.patterns.fewer', { label })}
            disabled={value <= least}
            onPress={() => onChange(value - 1)}
          />
          <Text aria-live="polite">{value}</Text>
          <IconButton
            icon={Plus}
            size={20}
            label={t('shifts.patterns.more', { label })}
            disabled={value >= LONGEST_RUN}
            onPress={() => onChange(value + 1)}
          />
        </>
      }
    />
  );
}
