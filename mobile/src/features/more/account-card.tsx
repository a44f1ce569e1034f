import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { PersonCard } from '@/features/staff';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';

export function AccountCard() {
  const { user, company } = useAccount();
  const job = user.jobTitle ?? t(`accounts.roles.${user.role}`);
  return (
    <Group>
      <Pressable
        label={t('more.openProfile', { name: user.fullName })}
        onPress={() => router.push('/profile')}
      >
        <PersonCard person={user} details={[`${job} · ${user.employeeCode}`, company.name]}>
          <Icon icon={ChevronRight} size={18} color="disabled" />
        </PersonCard>
      </Pressable>
    </Group>
  );
}
