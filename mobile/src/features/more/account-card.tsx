import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Avatar } from '@/ui/avatar';
import { Group } from '@/ui/group';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function AccountCard() {
  const { user, company } = useAccount();
  return (
    <Group padded>
      <XStack alignItems="center" gap="$lg">
        <Avatar name={user.fullName} size={72} />
        <YStack flex={1} gap={2}>
          <Text variant="title">{user.fullName}</Text>
          <Text variant="detail" tone="secondary">
            {user.jobTitle ?? t(`accounts.roles.${user.role}`)} · {user.employeeCode}
          </Text>
          <Text variant="detail" tone="secondary">
            {company.name}
          </Text>
        </YStack>
      </XStack>
    </Group>
  );
}
