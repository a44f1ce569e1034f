import type { ShiftTemplate } from '@allone/domain/shifts';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Requires } from '@/features/accounts';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { useTemplates } from './parts/use-templates';
import { NextSteps } from './templates/next-steps';
import { TemplateSheet } from './templates/template-sheet';

export function TemplatesScreen() {
  return (
    <Requires ability="administer">
      <Templates />
    </Requires>
  );
}

function Templates() {
  const { query, templates, sites, describe } = useTemplates();
  const [editing, setEditing] = useState<{ template?: ShiftTemplate }>();
  const hasNoSite = sites?.length === 0;
  const add = { label: t('shifts.templates.add'), onPress: () => setEditing({}) };
  const addSite = { label: t('shifts.templates.goToSites'), onPress: () => router.push('/sites') };

  return (
    <Screen
      title={t('shifts.templates.title')}
      back="/more"
      actions={[{ ...add, icon: Plus, disabled: !sites || hasNoSite }]}
      scroll={false}
    >
      <Loaded query={query}>
        {() => (
          <List
            items={templates}
            keyOf={({ id }) => id}
            renderItem={(template) => (
              <Row
                icon={Clock}
                tone="brand"
                title={template.name}
                subtitle={dotted(
                  describe(template),
                  t('shifts.templates.places', { count: template.capacity }),
                )}
                onPress={() => setEditing({ template })}
              />
            )}
            header={templates.length > 0 ? <NextSteps templates={templates} /> : undefined}
            onRefresh={query.refetch}
            inset={68}
            empty={
              <EmptyState
                icon={Clock}
                title={t('shifts.templates.empty')}
                message={t(hasNoSite ? 'shifts.templates.needSite' : 'shifts.templates.emptyHelp')}
                action={hasNoSite ? addSite : add}
              />
            }
          />
        )}
      </Loaded>
      {editing && sites && (
        <TemplateSheet {...editing} sites={sites} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
