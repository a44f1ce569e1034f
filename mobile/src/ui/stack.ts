import { styled, View } from '@tamagui/core';

import { flatten } from './theme/flatten';

export const YStack = flatten(styled(View, { flexDirection: 'column' }));
export const XStack = flatten(styled(View, { flexDirection: 'row' }));
