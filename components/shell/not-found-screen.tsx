import type { ReactNode } from 'react';

import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      heading="Nothing here"
      message="This link does not lead anywhere in Mitreline."
    />
  );
}
