import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { NotLoaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { Row } from '@/ui/row';

import { useTemplates } from './use-templates';

interface TemplateChecklistProps {
  value: string[];
  /** Gets the ids in the order of the day. */
  onChange: (ids: string[]) => void;
  help?: string;
  error?: string;
}

export function TemplateChecklist({ value, onChange, help, error }: TemplateChecklistProps) {
  const { query, templates, describe } = useTemplates();
  const toggle = (pressed: string) =>
    onChange(templates.map(({ id }) => id).filter((id) => value.includes(id) !== (id === pressed)));

  return (
    <>
      <Group title={t('shifts.publish.shifts')} footer={help}>
        {templates.map((template) => (
          <Row
            key={template.id}
            title={template.name}
            subtitle={describe(template)}
            checked={value.includes(template.id)}
            onPress={() => toggle(template.id)}
          />
        ))}
        {!query.data && <NotLoaded query={query} />}
        {query.data?.items.length === 0 && (
          <Row
            icon={Plus}
            tone="brand"
            title={t('shifts.templates.add')}
            onPress={() => router.push('/shifts/templates')}
          />
        )}
      </Group>
      {error ? <NoticeBar tone="danger" message={error} /> : null}
    </>
  );
}
