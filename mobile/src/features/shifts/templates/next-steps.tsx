import type { ShiftTemplate } from '@allone/domain/shifts';
import { router } from 'expo-router';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';

/** A template alone puts nobody to work, so the list leads on to its two uses. */
export function NextSteps({ templates }: { templates: ShiftTemplate[] }) {
  const params = templates.length === 1 ? { templateId: templates[0]?.id } : {};

  return (
    <YStack paddingBottom="$sm">
      <Group title={t('shifts.templates.use')}>
        <Row
          title={t('shifts.templates.forPattern')}
          subtitle={t('shifts.templates.forPatternHelp')}
          onPress={() => router.push({ pathname: '/shifts/patterns/new', params })}
        />
        <Row
          title={t('shifts.publish.title')}
          subtitle={t('shifts.templates.forSlotsHelp')}
          onPress={() => router.push({ pathname: '/shifts/publish', params })}
        />
      </Group>
    </YStack>
  );
}
