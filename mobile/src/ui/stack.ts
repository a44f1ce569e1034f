import { styled, View } from '@tamagui/core';

export const YStack = styled(View, { flexDirection: 'column' });
export const XStack = styled(View, { flexDirection: 'row' });
