import { Children, createContext, Fragment, isValidElement, use, type ReactNode } from 'react';

import { Hairline } from './hairline';
import { YStack } from './stack';
import { Text } from './text';
import { space } from './theme/metrics';

/** True where groups stand clear of the screen's edges, as in a form, and so have corners. */
export const InsetGroups = createContext(false);

interface GroupProps {
  title?: string;
  footer?: string;
  /** Where the hairlines start: 16, or 68 after an avatar or an icon. */
  inset?: number;
  /** Holds free content in place of rows. */
  padded?: boolean;
  children: ReactNode;
}

export function Group({ title, footer, inset = space.lg, padded, children }: GroupProps) {
  const rounded = use(InsetGroups);

  return (
    <YStack>
      {title ? <GroupTitle title={title} /> : null}
      <YStack backgroundColor="$surface" borderRadius={rounded ? '$md' : 0} overflow="hidden">
        {padded ? (
          <YStack padding="$lg" gap="$md">
            {children}
          </YStack>
        ) : (
          Children.toArray(children).map((row, index) => (
            <Fragment key={isValidElement(row) ? row.key : index}>
              {index > 0 && <Hairline inset={inset} />}
              {row}
            </Fragment>
          ))
        )}
      </YStack>
      {footer ? (
        <Text {...note} paddingTop="$sm">
          {footer}
        </Text>
      ) : null}
    </YStack>
  );
}

export function GroupTitle({ title }: { title: string }) {
  return (
    <Text role="heading" aria-level={2} {...note} paddingVertical="$sm">
      {title}
    </Text>
  );
}

const note = { variant: 'detail', tone: 'secondary', paddingHorizontal: '$lg' } as const;
