import type { Site } from '@allone/domain/sites';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useApiMutation, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { NetworkFields } from './network-fields';
import { PlaceFields } from './place-fields';
import { useSiteForm } from './use-site-form';

/** Changes a site, or makes one when none is given. */
export function SiteForm({ site }: { site?: Site }) {
  const form = useSiteForm(site);
  const allowLeaving = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  // One id for the life of the form, so that saving again after a lost reply makes no second site.
  const [newId] = useState(randomUUID);
  const create = useApiMutation('POST /sites', { stale: ['/sites'] });
  const update = useApiMutation('PATCH /sites/:id', { stale: ['/sites'] });

  function finish(message: string) {
    toast.success(message);
    allowLeaving();
    router.dismissTo('/sites');
  }

  const { error, ...submit } = useSubmit(form, async (body) => {
    if (site) await update.mutateAsync({ params: { id: site.id }, body });
    else await create.mutateAsync({ body: { ...body, id: newId } });
    finish(t('sites.saved'));
  });

  return (
    <FormScreen
      title={site?.name ?? t('sites.newSite')}
      back="/sites"
      submit={{ ...submit, label: t('common.save') }}
      error={error}
      after={site && <RemoveButton site={site} onRemoved={() => finish(t('sites.removed'))} />}
    >
      <Group>
        <TextField control={form.control} name="name" label={t('sites.name')} />
      </Group>
      <PlaceFields form={form} />
      <NetworkFields form={form} />
    </FormScreen>
  );
}

function RemoveButton({ site, onRemoved }: { site: Site; onRemoved: () => void }) {
  const remove = useApiMutation('DELETE /sites/:id', {
    stale: ['/sites'],
    onSuccess: onRemoved,
    onError: showFailure,
  });

  async function askToRemove() {
    const confirmed = await confirm({
      title: t('sites.removeQuestion', { name: site.name }),
      message: t('sites.removeHelp'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) remove.mutate({ params: { id: site.id } });
  }

  return (
    <Button
      variant="danger"
      label={t('sites.remove')}
      busy={remove.isPending}
      onPress={askToRemove}
    />
  );
}
